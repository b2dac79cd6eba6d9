import type { Progress } from '@/src/types/progress';
import type { Skill } from '@/src/types/review';

import { countMasteryLevels, getMasteryLevels } from './masteryLevels';
import { getOverallScore } from './scores';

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
  const counts = countMasteryLevels(getMasteryLevels(items, unlockedSkills), { type: 'world' });
  return {
    startedCount: counts.total - counts.new,
    masteredCount: counts.mastered,
    answerCount: getOverallScore(totals).total,
    bestStreak: streak.bestStreak,
  };
}
