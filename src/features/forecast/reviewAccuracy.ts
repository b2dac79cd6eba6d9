import type { Score } from '@/src/types/progress';

const PRIOR_ACCURACY = 0.85;
/** The prior counts as this many reviews, so that one bad session moves the estimate little. */
const PRIOR_REVIEW_COUNT = 40;

/** Estimates the probability of passing a due review, from the score of past ones. */
export function estimateReviewAccuracy({ score, total }: Score): number {
  return (score + PRIOR_ACCURACY * PRIOR_REVIEW_COUNT) / (total + PRIOR_REVIEW_COUNT);
}
