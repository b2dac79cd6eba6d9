import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mascot } from '@/src/components/mascot/Mascot';
import { StatTile } from '@/src/components/stats/StatTile';
import { AppText } from '@/src/components/text/AppText';
import { formatPercent, getRatio } from '@/src/features/progress/scores';
import type { SessionSummary } from '@/src/features/quiz/summary';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useLearner } from '@/src/hooks/useLearner';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { HighlightCard } from './HighlightCard';
import { ModeResult } from './ModeResult';
import { useStyles } from './ResultsScreen-styles';

const GOOD_ACCURACY = 0.7;

export function ResultsOverview({ summary }: { summary: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useScreenLayout();
  const { progress, now } = useLearner();
  const rating = getRating(getRatio(summary));

  return (
    <>
      <View style={styles.hero}>
        <Mascot width={isCompact ? 104 : 148} mood={rating === 'fair' ? 'idle' : 'happy'} />
        <AppText variant="title" role="heading" align="center">
          {t(`results.title.${rating}`)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <StatTile value={formatPercent(summary)} label={t('results.accuracy')} />
        <StatTile value={formatDuration(summary.durationMs)} label={t('results.time')} />
        <StatTile value={getCurrentStreak(progress.streak, now)} label={t('results.streak')} />
      </View>
      <ModeResult summary={summary} />
      {summary.newAchievementIds.map((id) => (
        <HighlightCard
          key={id}
          icon="trophy"
          label={t('results.newAchievement')}
          title={t(`achievement.name.${id}`)}
        />
      ))}
    </>
  );
}

function getRating(accuracy: number): 'perfect' | 'good' | 'fair' {
  if (accuracy === 1) return 'perfect';
  return accuracy >= GOOD_ACCURACY ? 'good' : 'fair';
}

/** Formats as `m:ss`. */
function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
