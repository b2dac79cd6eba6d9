import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { formatClassCode } from '@/src/features/classQuiz/classCode';
import { formatClassLink } from '@/src/features/classQuiz/classLink';
import { useClassQuizSummary } from '@/src/hooks/useClassQuizSummary';
import { useShareText } from '@/src/hooks/useShareText';
import type { ClassQuiz } from '@/src/types/quiz';

export function ShareCodeButton({ quiz }: { quiz: ClassQuiz }): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const summary = useClassQuizSummary(quiz);

  function shareInvitation(): void {
    const code = formatClassCode(quiz);
    shareText(t('classQuiz.create.invitation', { summary, code, link: formatClassLink(code) }));
  }

  return (
    <Button label={t('classQuiz.create.share')} icon="share-outline" onPress={shareInvitation} />
  );
}
