import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { StreakBadge } from '@/src/components/badge/StreakBadge';
import { TabHeader } from '@/src/components/header/TabHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { MasteryMapCard } from '@/src/components/stats/MasteryMapCard';
import { formatLocalDate } from '@/src/features/calendar/localDate';
import { getCurrentStreak } from '@/src/features/streak/streak';
import { useLearner } from '@/src/hooks/useLearner';
import { useMastery } from '@/src/hooks/useMastery';

import { AchievementsCard } from './AchievementsCard';
import { ActivityCard } from './ActivityCard';
import { ContinentsCard } from './ContinentsCard';
import { FirstDayCard } from './FirstDayCard';
import { HardestItemsCard } from './HardestItemsCard';
import { MixUpsCard } from './MixUpsCard';
import { ModeAccuracyCard } from './ModeAccuracyCard';
import { SummaryTiles } from './SummaryTiles';

/** `now` changes on every navigation, so the large cards are memoized and do not receive it. */
export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const learner = useLearner();
  const { levels, fills } = useMastery();
  const { plan, progress, unlockedSkills, now } = learner;
  const hasAnswers = Object.keys(progress.activity).length > 0;
  const streakBadge = <StreakBadge count={getCurrentStreak(progress.streak, now)} />;

  useScrollToTop(scrollRef);

  return (
    <Screen
      wide
      scrollRef={scrollRef}
      header={<TabHeader title={t('progress.title')} right={streakBadge} />}
    >
      <Columns
        left={<MasteryMapCard levels={levels} fills={fills} />}
        right={
          <>
            {!hasAnswers && <FirstDayCard />}
            <SummaryTiles learner={learner} />
            {hasAnswers && <ModeAccuracyCard totals={progress.totals} />}
          </>
        }
      />
      <AchievementsCard progress={progress} unlockedSkills={unlockedSkills} />
      {hasAnswers && (
        <>
          <Columns
            left={<HardestItemsCard progress={progress} unlockedSkills={unlockedSkills} />}
            right={<MixUpsCard progress={progress} unlockedSkills={unlockedSkills} />}
          />
          <Columns
            left={<ContinentsCard levels={levels} />}
            right={
              <ActivityCard
                activity={progress.activity}
                today={formatLocalDate(now)}
                dailyMinutes={plan.dailyMinutes}
              />
            }
          />
        </>
      )}
    </Screen>
  );
}
