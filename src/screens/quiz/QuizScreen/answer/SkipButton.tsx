import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import type { LearnerResponse } from '@/src/types/quiz';

export function SkipButton({
  onRespond,
}: {
  onRespond: (response: LearnerResponse) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button label={t('quiz.skip')} variant="text" onPress={() => onRespond({ type: 'skip' })} />
  );
}
