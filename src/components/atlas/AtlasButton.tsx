import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { IconButton } from '@/src/components/button/IconButton';

import { useAtlasLink } from './useAtlasLink';

interface AtlasButtonProps {
  countryId: string;
  iconOnly?: boolean;
}

export function AtlasButton({ countryId, iconOnly = false }: AtlasButtonProps): ReactElement {
  const { t } = useTranslation();
  const { name, isLocked, openEntry } = useAtlasLink(countryId);
  const label = t(isLocked ? 'atlas.link.lockedLabel' : 'atlas.link.label', { name });
  const icon = isLocked ? 'lock-closed' : 'book-outline';

  return iconOnly ? (
    <IconButton icon={icon} label={label} filled onPress={openEntry} />
  ) : (
    <Button
      label={t('atlas.title')}
      aria-label={label}
      icon={icon}
      variant="secondary"
      onPress={openEntry}
    />
  );
}
