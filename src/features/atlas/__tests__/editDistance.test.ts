import fc from 'fast-check';

import { isWithinDistance } from '../editDistance';

describe('isWithinDistance', () => {
  test.each([
    ['lima', 'lima', 0],
    ['lima', 'lma', 1],
    ['lima', 'limas', 1],
    ['lima', 'lyma', 1],
    ['lima', 'lmia', 1],
    ['morocco', 'morroco', 2],
    ['', 'usa', 3],
  ])('"%s" and "%s" are at distance %i', (first, second, expectedDistance) => {
    const distance = [0, 1, 2, 3].find((maxDistance) =>
      isWithinDistance(first, second, maxDistance),
    );

    expect(distance).toBe(expectedDistance);
  });

  test('is symmetric', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });

    fc.assert(
      fc.property(text, text, fc.nat(2), (first, second, maxDistance) => {
        expect(isWithinDistance(first, second, maxDistance)).toBe(
          isWithinDistance(second, first, maxDistance),
        );
      }),
    );
  });
});
