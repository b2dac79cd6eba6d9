import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StreakBadge } from '@/src/components/badge/StreakBadge';
import { TabHeader } from '@/src/components/header/TabHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useLearner } from '@/src/hooks/useLearner';

import { CoachingCard } from './CoachingCard';
import { DailyCard } from './DailyCard';
import { ExtrasCard } from './ExtrasCard';
import { ModeGrid } from './ModeGrid';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const streakCount = getCurrentStreak(learner.progress.streak, learner.now);

  return (
    <Screen
      wide
      header={<TabHeader title={t('home.title')} right={<StreakBadge count={streakCount} />} />}
    >
      <Columns
        left={
          <>
            <CoachingCard learner={learner} />
            <DailyCard learner={learner} />
          </>
        }
        right={
          <>
            <ModeGrid />
            <ExtrasCard learner={learner} />
          </>
        }
      />
    </Screen>
  );
}
