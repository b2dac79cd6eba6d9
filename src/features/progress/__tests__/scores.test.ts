import { formatPercent } from '../scores';

test.each([
  [0, 0, '0%'],
  [2, 3, '67%'],
  [199, 200, '99%'],
  [200, 200, '100%'],
])('formatPercent writes %i of %i as %s', (score, total, expected) => {
  expect(formatPercent({ score, total })).toBe(expected);
});
