import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { formatClassCode } from '@/src/features/classQuiz/classCode';
import { useClassQuizSummary } from '@/src/hooks/useClassQuizSummary';
import type { ClassQuiz } from '@/src/types/quiz';

interface ClassQuizCardProps {
  quiz: ClassQuiz;
  children?: ReactNode;
}

export function ClassQuizCard({ quiz, children }: ClassQuizCardProps): ReactElement {
  const { t } = useTranslation();
  const summary = useClassQuizSummary(quiz);
  const code = formatClassCode(quiz);

  return (
    <Card>
      <SectionLabel>{t('mode.class')}</SectionLabel>
      {/* The spaces make a screen reader spell the code. */}
      <AppText variant="title" selectable aria-label={[...code].join(' ')}>
        {code}
      </AppText>
      <AppText color="textMuted">{summary}</AppText>
      {children}
    </Card>
  );
}
