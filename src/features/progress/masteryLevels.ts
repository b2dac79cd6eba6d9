import { countries } from '@/src/data/countries';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { getMasteryLevel, type MasteryLevel } from '@/src/features/review/mastery';
import type { AreaScope } from '@/src/types/quiz';
import type { ReviewItems, Skill } from '@/src/types/review';

/** The level of every country, by country id. */
export type MasteryLevels = Record<string, MasteryLevel>;

/** The number of countries at each level, and their sum. */
export type MasteryCounts = Record<MasteryLevel | 'total', number>;

export function getMasteryLevels(items: ReviewItems, skills: readonly Skill[]): MasteryLevels {
  return Object.fromEntries(countries.map(({ id }) => [id, getMasteryLevel(items, id, skills)]));
}

export function countMasteryLevels(levels: MasteryLevels, area: AreaScope): MasteryCounts {
  const countryIds = getAreaCountryIds(area);
  const counts = { new: 0, started: 0, learning: 0, mastered: 0, total: countryIds.length };
  for (const countryId of countryIds) counts[levels[countryId]] += 1;
  return counts;
}
