import { listTopics } from '@/src/features/review/topics';
import type { MixUp, Skill } from '@/src/types/review';

import { createItem } from './builders';

/** Creates items answered today, with their next review in 8 days. */
export function createMasteredItems(countryIds: string[], skills: readonly Skill[]) {
  return listTopics(countryIds, skills).map(({ countryId, skill }) =>
    createItem(countryId, { skill, intervalDays: 8, daysAgo: 0 }),
  );
}

export function createMixUp(
  countryId: string,
  chosenId: string,
  overrides: Partial<MixUp> = {},
): MixUp {
  return {
    countryId,
    chosenId,
    skill: 'countryToCapital',
    count: 1,
    correctStreak: 0,
    ...overrides,
  };
}
