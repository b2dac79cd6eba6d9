import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/src/components/stats/StatTile';
import { formatPercent, getOverallScore } from '@/src/features/progress/scores';
import { getCurrentStreak } from '@/src/features/streak/streak';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './ProgressScreen-styles';

export function SummaryTiles({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { streak, totals } = learner.progress;
  const overallScore = getOverallScore(totals);
  const accuracy = overallScore.total > 0 ? formatPercent(overallScore) : t('progress.noValue');

  return (
    <View style={styles.tiles}>
      <StatTile value={accuracy} label={t('progress.tiles.accuracy')} />
      <StatTile
        value={getCurrentStreak(streak, learner.now)}
        label={t('progress.tiles.currentStreak')}
      />
      <StatTile value={streak.bestStreak} label={t('progress.tiles.bestStreak')} />
    </View>
  );
}
