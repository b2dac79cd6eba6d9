import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { getCountry } from '@/src/data/countries';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Destination } from '@/src/types/destination';

export function AtlasButton({ countryId }: { countryId: string }): ReactElement {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const destination: Destination = { type: 'atlasEntry', countryId };
  const isLocked = !hasAccess(destination);
  const { name } = getCountry(countryId);

  return (
    <Button
      label={t('quiz.feedback.atlas')}
      aria-label={t(isLocked ? 'quiz.feedback.lockedAtlasLabel' : 'quiz.feedback.atlasLabel', {
        name,
      })}
      icon={isLocked ? 'lock-closed' : 'book-outline'}
      variant="secondary"
      onPress={() => openDestination(destination)}
    />
  );
}
