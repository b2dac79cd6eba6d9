import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StreakBadge } from '@/src/components/badge/StreakBadge';
import { TabHeader } from '@/src/components/header/TabHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { MasteryMapCard } from '@/src/components/stats/MasteryMapCard';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useLearner } from '@/src/hooks/useLearner';
import { useMastery } from '@/src/hooks/useMastery';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { CoachingCard } from './CoachingCard';
import { DailyCard } from './DailyCard';
import { ExtrasCard } from './ExtrasCard';
import { ModeGrid } from './ModeGrid';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const { isTablet, isTwoColumn } = useScreenLayout();
  const showsMap = isTablet && isTwoColumn;
  const streakCount = getCurrentStreak(learner.progress.streak, learner.now);
  const dailyCard = <DailyCard learner={learner} />;

  return (
    <Screen
      wide
      header={<TabHeader title={t('home.title')} right={<StreakBadge count={streakCount} />} />}
    >
      <Columns
        left={
          <>
            <CoachingCard learner={learner} />
            {showsMap ? <HomeMasteryMap /> : dailyCard}
          </>
        }
        right={
          <>
            {showsMap && dailyCard}
            <ModeGrid />
            <ExtrasCard learner={learner} />
          </>
        }
      />
    </Screen>
  );
}

function HomeMasteryMap(): ReactElement {
  const { levels, fills } = useMastery();
  return <MasteryMapCard levels={levels} fills={fills} />;
}
