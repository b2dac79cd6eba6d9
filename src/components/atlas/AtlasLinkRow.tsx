import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { ListRow } from '@/src/components/list/ListRow';

import { useAtlasLink } from './useAtlasLink';

interface AtlasLinkRowProps {
  countryId: string;
  subtitle: string;
}

export function AtlasLinkRow({ countryId, subtitle }: AtlasLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, isLocked, openEntry } = useAtlasLink(countryId);

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      left={<Flag countryId={countryId} width={48} height={32} />}
      right={isLocked ? <Icon name="lock-closed" size={18} color="textMuted" /> : undefined}
      aria-label={isLocked ? t('atlas.link.lockedRow', { name, subtitle }) : undefined}
      onPress={openEntry}
    />
  );
}
