import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/src/components/stats/StatTiles';
import { formatPercent, getOverallScore } from '@/src/features/progress/scores';
import { getCurrentStreak } from '@/src/features/streak/streak';
import type { Learner } from '@/src/types/learner';

export function SummaryTiles({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const { streak, totals } = learner.progress;
  const overallScore = getOverallScore(totals);
  const accuracy = overallScore.total > 0 ? formatPercent(overallScore) : t('progress.noValue');
  const stats = [
    { label: t('progress.tiles.accuracy'), value: accuracy },
    { label: t('progress.tiles.currentStreak'), value: getCurrentStreak(streak, learner.now) },
    { label: t('progress.tiles.bestStreak'), value: streak.bestStreak },
  ];

  return <StatTiles stats={stats} />;
}
