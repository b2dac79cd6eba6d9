import type { ReviewItem } from '@/src/types/review';

const PRIOR_ACCURACY = 0.85;
/** The prior counts as this many reviews, so that one bad session moves the estimate little. */
const PRIOR_REVIEW_COUNT = 40;

/**
 * Estimates the probability of passing a review at the first attempt. A miss is retried, so each
 * correct answer ends one review, which was passed if the answer before it is correct too.
 * An item's first correct answer is left out: new items reach a 1-day interval even when missed.
 */
export function estimateReviewAccuracy(items: readonly ReviewItem[]): number {
  let passCount = PRIOR_ACCURACY * PRIOR_REVIEW_COUNT;
  let reviewCount = PRIOR_REVIEW_COUNT;
  for (const { recentResults, reps } of items) {
    let remainingReps = reps;
    for (let index = recentResults.length - 1; index > 0 && remainingReps > 1; index -= 1) {
      if (!recentResults[index]) continue;
      remainingReps -= 1;
      reviewCount += 1;
      if (recentResults[index - 1]) passCount += 1;
    }
  }
  return passCount / reviewCount;
}
