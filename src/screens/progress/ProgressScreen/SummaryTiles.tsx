import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/src/components/stats/StatTile';
import { formatPercent, getOverallScore } from '@/src/features/progress/scores';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './ProgressScreen-styles';

export function SummaryTiles({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const { streak, totals } = learner.progress;
  const overallScore = getOverallScore(totals);
  const accuracy = overallScore.total > 0 ? formatPercent(overallScore) : t('progress.noValue');
  const tiles = [
    { label: t('progress.tiles.accuracy'), value: accuracy },
    { label: t('progress.tiles.currentStreak'), value: getCurrentStreak(streak, learner.now) },
    { label: t('progress.tiles.bestStreak'), value: streak.bestStreak },
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <View
          key={tile.label}
          style={[styles.tile, isLargeText ? styles.fullWidth : styles.rowFill]}
        >
          <StatTile {...tile} />
        </View>
      ))}
    </View>
  );
}
