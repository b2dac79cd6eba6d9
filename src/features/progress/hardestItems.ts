import { takeTopics } from '@/src/features/review/topics';
import { getWeakItems } from '@/src/features/review/weakSpots';
import type { ReviewItem, ReviewItems, Skill } from '@/src/types/review';

const HARDEST_ITEM_COUNT = 5;

/** Returns the weakest items of `skills`, weakest first, with each country once. */
export function getHardestItems(items: ReviewItems, skills: readonly Skill[]): ReviewItem[] {
  return takeTopics(getWeakItems(items, skills), HARDEST_ITEM_COUNT);
}
