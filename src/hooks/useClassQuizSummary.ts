import { useTranslation } from 'react-i18next';

import { getAreaCountryIds } from '@/src/features/quiz/areas';
import type { ClassQuiz } from '@/src/types/quiz';

/** Returns a line such as "Capitals · Europe · 10 questions". */
export function useClassQuizSummary({ mode, scope, questionCount }: ClassQuiz): string {
  const { t } = useTranslation();
  return t('classQuiz.summary', {
    mode: t(`mode.${mode}`),
    area: scope.type === 'world' ? t('area.world') : scope.name,
    count: Math.min(questionCount, getAreaCountryIds(scope).length),
  });
}
