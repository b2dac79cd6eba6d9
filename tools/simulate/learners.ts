import { addDays } from 'date-fns/addDays';

import { EMPTY_PROGRESS } from '@/src/features/progress/emptyProgress';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { listTopics } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { DailyMinutes } from '@/src/types/plan';
import type { Skill, Topic } from '@/src/types/review';

export const WORLD_IDS = getAreaCountryIds({ type: 'world' });
export const AFRICA_IDS = getAreaCountryIds({ type: 'continent', name: 'Africa' });

const START_TIME = new Date(2027, 0, 1, 12);

export function createNewLearner(
  targetCountryIds: string[],
  unlockedSkills: readonly Skill[],
  dailyMinutes: DailyMinutes = 10,
): Learner {
  return {
    plan: {
      id: 'simulation',
      goal: 'trip',
      targetCountryIds,
      dailyMinutes,
      reminderTime: null,
      departureDate: null,
      createdAt: START_TIME.toISOString(),
    },
    progress: EMPTY_PROGRESS,
    unlockedSkills,
    now: START_TIME,
  };
}

export function listPlanTopics({ plan, unlockedSkills }: Learner): Topic[] {
  return listTopics(plan.targetCountryIds, unlockedSkills);
}

export function advanceDay(learner: Learner): Learner {
  return { ...learner, now: addDays(learner.now, 1) };
}
