import { countries } from '@/src/data/countries';
import { getOverallScore } from '@/src/features/progress/scores';
import { getMasteryLevel } from '@/src/features/review/mastery';
import type { Progress } from '@/src/types/progress';
import type { Skill } from '@/src/types/review';

interface ProgressOverview {
  /** Countries with at least one answer, mastered ones included. */
  startedCount: number;
  masteredCount: number;
  /** First attempts only. */
  answerCount: number;
  bestStreak: number;
}

export function getProgressOverview(
  { items, totals, streak }: Progress,
  unlockedSkills: readonly Skill[],
): ProgressOverview {
  const levels = countries.map(({ id }) => getMasteryLevel(items, id, unlockedSkills));
  return {
    startedCount: levels.filter((level) => level !== 'new').length,
    masteredCount: levels.filter((level) => level === 'mastered').length,
    answerCount: getOverallScore(totals).total,
    bestStreak: streak.bestStreak,
  };
}
