import { EMPTY_PROGRESS } from '@/src/features/progress/emptyProgress';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { applyAnswer, createReviewItem, startInterval } from '@/src/features/review/scheduler';
import { upsertItems } from '@/src/features/review/topics';
import { SKILLS } from '@/src/types/review';
import { subDays } from 'date-fns/subDays';

import { createFakeClock } from '@/dev/fakes/createFakeClock';

export const NOW = createFakeClock().getNow();

export function createPlan(overrides = {}) {
  return {
    id: 'plan',
    goal: 'all',
    targetCountryIds: getAreaCountryIds({ type: 'world' }),
    dailyMinutes: 10,
    reminderTime: null,
    departureDate: null,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Creates an item answered correctly `daysAgo`. By default it is due today. */
export function createItem(countryId, options = {}) {
  const {
    skill = 'countryToCapital',
    intervalDays = 1,
    daysAgo = intervalDays,
    ...overrides
  } = options;
  const answeredAt = subDays(NOW, daysAgo);
  const item = applyAnswer(createReviewItem(countryId, skill, answeredAt), true, answeredAt);
  return { ...startInterval(item, intervalDays, answeredAt), ...overrides };
}

export function createProgress({ items = [], ...overrides } = {}) {
  return { ...EMPTY_PROGRESS, items: upsertItems({}, items), ...overrides };
}

export function createLearner({ plan = {}, unlockedSkills = SKILLS, now = NOW, ...progress } = {}) {
  return { plan: createPlan(plan), progress: createProgress(progress), unlockedSkills, now };
}
