import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { ClassQuizCard } from '@/src/components/quiz/ClassQuizCard';
import { formatClassCode } from '@/src/features/classQuiz/classCode';
import { useClassQuizSummary } from '@/src/hooks/useClassQuizSummary';
import { useShareText } from '@/src/hooks/useShareText';
import type { Score } from '@/src/types/progress';
import type { ClassQuiz } from '@/src/types/quiz';

interface ClassResultProps extends Score {
  quiz: ClassQuiz;
}

export function ClassResult({ quiz, score, total }: ClassResultProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const summary = useClassQuizSummary(quiz);
  const message = t('classQuiz.scoreMessage', {
    score,
    total,
    summary,
    code: formatClassCode(quiz),
  });

  return (
    <ClassQuizCard quiz={quiz}>
      <Button
        label={t('classQuiz.shareScore', { score, total })}
        icon="share-outline"
        variant="secondary"
        onPress={() => shareText(message)}
      />
    </ClassQuizCard>
  );
}
