import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { getCountry } from '@/src/data/countries';

import { ListRow } from './ListRow';

interface CountryRowProps {
  countryId: string;
  isLocked: boolean;
  onPress: () => void;
}

/** A link to a country's atlas entry. */
export function CountryRow({ countryId, isLocked, onPress }: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, capital } = getCountry(countryId);

  return (
    <ListRow
      title={name}
      subtitle={capital}
      left={<Flag countryId={countryId} width={54} height={36} />}
      right={isLocked ? <Icon name="lock-closed" size={18} color="textMuted" /> : undefined}
      aria-label={isLocked ? t('results.lockedCountry', { name, capital }) : undefined}
      onPress={onPress}
    />
  );
}
