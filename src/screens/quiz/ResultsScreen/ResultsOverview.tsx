import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mascot } from '@/src/components/mascot/Mascot';
import { StatTiles } from '@/src/components/stats/StatTiles';
import { AppText } from '@/src/components/text/AppText';
import { formatPercent } from '@/src/features/progress/scores';
import { getRating } from '@/src/features/quiz/rating';
import type { SessionSummary } from '@/src/features/quiz/summary';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useLearner } from '@/src/hooks/useLearner';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { HighlightCard } from './HighlightCard';
import { ModeResult } from './ModeResult';
import { useStyles } from './ResultsScreen-styles';

export function ResultsOverview({ summary }: { summary: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isTablet } = useScreenLayout();
  const { progress, now } = useLearner();
  const phoneMascotWidth = isCompact ? 104 : 148;
  const rating = getRating(summary);

  return (
    <>
      <View style={styles.header}>
        <Mascot
          width={isTablet ? 220 : phoneMascotWidth}
          mood={rating === 'fair' ? 'idle' : 'happy'}
        />
        <AppText variant="title" role="heading" align="center">
          {t(`results.title.${rating}`)}
        </AppText>
      </View>
      <StatTiles
        stats={[
          { label: t('results.accuracy'), value: formatPercent(summary) },
          { label: t('results.time'), value: formatDuration(summary.durationMs) },
          { label: t('results.streak'), value: getCurrentStreak(progress.streak, now) },
        ]}
      />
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

/** Formats as `m:ss`. */
function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
