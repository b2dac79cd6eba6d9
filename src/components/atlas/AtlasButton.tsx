import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { IconButton } from '@/src/components/button/IconButton';
import { getCountry } from '@/src/data/countries';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Destination } from '@/src/types/destination';

interface AtlasButtonProps {
  countryId: string;
  iconOnly?: boolean;
}

export function AtlasButton({ countryId, iconOnly = false }: AtlasButtonProps): ReactElement {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const destination: Destination = { type: 'atlasEntry', countryId };
  const isLocked = !hasAccess(destination);
  const { name } = getCountry(countryId);
  const label = t(isLocked ? 'quiz.feedback.lockedAtlasLabel' : 'quiz.feedback.atlasLabel', {
    name,
  });
  const icon = isLocked ? 'lock-closed' : 'book-outline';
  const openEntry = (): void => openDestination(destination);

  return iconOnly ? (
    <IconButton icon={icon} label={label} filled onPress={openEntry} />
  ) : (
    <Button
      label={t('quiz.feedback.atlas')}
      aria-label={label}
      icon={icon}
      variant="secondary"
      onPress={openEntry}
    />
  );
}
