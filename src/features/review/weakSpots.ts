import type { ReviewItem, ReviewItems, Skill } from '@/src/types/review';

import { isMastered } from './mastery';

const WEAK_LAPSE_COUNT = 2;
const WEAK_ACCURACY = 0.6;

/** Returns the share of the last 5 answers that were correct; 1 without answers. */
function getRecentAccuracy({ recentResults }: ReviewItem): number {
  if (recentResults.length === 0) return 1;
  return recentResults.filter(Boolean).length / recentResults.length;
}

/** Returns the weak items of `skills`: weakest first, mastered items last. */
export function getWeakItems(items: ReviewItems, skills: readonly Skill[]): ReviewItem[] {
  return Object.values(items)
    .filter((item) => skills.includes(item.skill))
    .map((item) => ({
      item,
      masteryRank: Number(isMastered(item)),
      accuracy: getRecentAccuracy(item),
    }))
    .filter(({ item, accuracy }) => item.lapses >= WEAK_LAPSE_COUNT || accuracy < WEAK_ACCURACY)
    .sort(
      (a, b) =>
        a.masteryRank - b.masteryRank || a.accuracy - b.accuracy || b.item.lapses - a.item.lapses,
    )
    .map(({ item }) => item);
}
