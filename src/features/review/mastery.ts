import { SKILLS, type ReviewItem, type ReviewItems, type Skill } from '@/src/types/review';

import { findItem } from './topics';

export const MASTERY_LEVELS = ['new', 'started', 'learning', 'mastered'] as const;
export const MASTERED_INTERVAL_DAYS = 7;

export type MasteryLevel = (typeof MASTERY_LEVELS)[number];

export function isMastered(item: ReviewItem | undefined): boolean {
  return item !== undefined && item.intervalDays >= MASTERED_INTERVAL_DAYS;
}

/** `mastered`: all of `skills` are; `learning`: some are; `started`: any skill has an answer. */
export function getMasteryLevel(
  items: ReviewItems,
  countryId: string,
  skills: readonly Skill[],
): MasteryLevel {
  const masteredSkills = skills.filter((skill) =>
    isMastered(findItem(items, { countryId, skill })),
  );
  if (masteredSkills.length === skills.length) return 'mastered';
  if (masteredSkills.length > 0) return 'learning';
  const hasAnswer = SKILLS.some((skill) => findItem(items, { countryId, skill })?.lastAnsweredAt);
  return hasAnswer ? 'started' : 'new';
}

export function countMasteredCountries(
  items: ReviewItems,
  countryIds: readonly string[],
  skills: readonly Skill[],
): number {
  return countryIds.filter((countryId) =>
    skills.every((skill) => isMastered(findItem(items, { countryId, skill }))),
  ).length;
}
