import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaticMap } from '@/src/components/map/StaticMap';
import { useTheme } from '@/src/theme/ThemeProvider';

/** Highlights the countries that a quiz can ask about. `countryIds` may contain duplicates. */
export function ScopeMap({ countryIds }: { countryIds: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fills = Object.fromEntries(countryIds.map((countryId) => [countryId, colors.primary]));

  return (
    <StaticMap
      fills={fills}
      label={t('setup.scope.mapLabel', { count: Object.keys(fills).length })}
    />
  );
}
