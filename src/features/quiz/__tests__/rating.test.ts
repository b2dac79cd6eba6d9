import { getRating } from '../rating';

test.each([
  [10, 10, 'perfect'],
  [9, 10, 'good'],
  [7, 10, 'good'],
  [6, 10, 'fair'],
  [0, 0, 'fair'],
])('getRating rates %i of %i as %s', (score, total, expectedRating) => {
  expect(getRating({ score, total })).toBe(expectedRating);
});
