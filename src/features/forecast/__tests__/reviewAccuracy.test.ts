import { estimateReviewAccuracy } from '../reviewAccuracy';

describe('estimateReviewAccuracy', () => {
  test('returns the prior without reviews', () => {
    expect(estimateReviewAccuracy({ score: 0, total: 0 })).toBe(0.85);
  });

  test('stays near the prior after one missed review', () => {
    expect(estimateReviewAccuracy({ score: 0, total: 1 })).toBeCloseTo(0.83);
  });

  test("converges to the learner's accuracy", () => {
    expect(estimateReviewAccuracy({ score: 1800, total: 3000 })).toBeCloseTo(0.6);
  });
});
