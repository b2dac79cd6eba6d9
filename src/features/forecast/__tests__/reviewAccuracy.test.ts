import { createSeededRandom } from '@/src/features/random/random';
import { applyAnswer, createReviewItem } from '@/src/features/review/scheduler';
import { NOW } from '@/test/helpers/builders';

import { estimateReviewAccuracy } from '../reviewAccuracy';

const PRIOR_ACCURACY = 0.85;

function createAnsweredItem(results) {
  return results.reduce(
    (item, correct) => applyAnswer(item, correct, NOW),
    createReviewItem('FRA', 'flag', NOW),
  );
}

describe('estimateReviewAccuracy', () => {
  test('returns the prior without answers', () => {
    expect(estimateReviewAccuracy([])).toBe(PRIOR_ACCURACY);
  });

  test("ignores an item's first answer and its retries", () => {
    expect(estimateReviewAccuracy([createAnsweredItem([false, false, true])])).toBe(PRIOR_ACCURACY);
  });

  test('counts a review with two wrong attempts as one miss', () => {
    const expectedAccuracy = estimateReviewAccuracy([createAnsweredItem([true, false, true])]);
    expect(estimateReviewAccuracy([createAnsweredItem([true, false, false, true])])).toBe(
      expectedAccuracy,
    );
  });

  test('stays near the prior after one missed review', () => {
    expect(estimateReviewAccuracy([createAnsweredItem([true, false, true])])).toBeCloseTo(0.83);
  });

  test('converges to the true accuracy when histories are longer than recentResults', () => {
    const random = createSeededRandom('reviews');
    const playReview = () => (random() < 0.6 ? [true] : [false, true]);
    const items = Array.from({ length: 400 }, () =>
      createAnsweredItem(Array.from({ length: 8 }, playReview).flat()),
    );
    expect(estimateReviewAccuracy(items)).toBeCloseTo(0.6, 1);
  });
});
