import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { getCountry } from '@/src/data/countries';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Destination } from '@/src/types/destination';

import { ListRow } from './ListRow';

interface CountryRowProps {
  countryId: string;
  subtitle: string;
}

/** A link to a country's atlas entry. */
export function CountryRow({ countryId, subtitle }: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const destination: Destination = { type: 'atlasEntry', countryId };
  const isLocked = !hasAccess(destination);
  const { name } = getCountry(countryId);

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      left={<Flag countryId={countryId} width={48} height={32} />}
      right={isLocked ? <Icon name="lock-closed" size={18} color="textMuted" /> : undefined}
      aria-label={isLocked ? t('atlas.lockedLink', { name, subtitle }) : undefined}
      onPress={() => openDestination(destination)}
    />
  );
}
