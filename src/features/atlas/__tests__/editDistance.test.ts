import fc from 'fast-check';

import { getEditDistance } from '@/src/features/atlas/editDistance';

describe('getEditDistance', () => {
  test.each([
    ['lima', 'lima', 0],
    ['lima', 'lma', 1],
    ['lima', 'lyma', 1],
    ['lima', 'lmia', 1],
    ['morocco', 'morroco', 2],
    ['', 'oslo', 4],
  ])('from "%s" to "%s" is %i', (first, second, expectedDistance) => {
    expect(getEditDistance(first, second)).toBe(expectedDistance);
  });

  test('is symmetric', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c') });

    fc.assert(
      fc.property(text, text, (first, second) => {
        expect(getEditDistance(first, second)).toBe(getEditDistance(second, first));
      }),
    );
  });
});
