import fc from 'fast-check';

import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { SKILLS } from '@/src/types/review';
import { createMixUp } from '@/test/helpers/progressBuilders';

import { findMixUpPair, getMixUpPairs } from '../mixUpPairs';

function sumCounts(entries: { count: number }[]) {
  return entries.reduce((sum, { count }) => sum + count, 0);
}

describe('getMixUpPairs', () => {
  test('merges both directions of a pair', () => {
    const mixUps = [createMixUp('SVN', 'SVK', { count: 2 }), createMixUp('SVK', 'SVN')];

    expect(getMixUpPairs(mixUps, SKILLS)).toEqual([{ countryIds: ['SVK', 'SVN'], count: 3 }]);
  });

  test('merges the skills of a pair', () => {
    const mixUps = [createMixUp('SVK', 'SVN'), createMixUp('SVK', 'SVN', { skill: 'flag' })];

    expect(getMixUpPairs(mixUps, SKILLS)).toEqual([{ countryIds: ['SVK', 'SVN'], count: 2 }]);
  });

  test('ignores the mix-ups of other skills', () => {
    const mixUps = [createMixUp('SVK', 'SVN', { skill: 'flag' })];

    expect(getMixUpPairs(mixUps, CAPITAL_SKILLS)).toEqual([]);
  });

  test('ranks pairs by their merged count', () => {
    const mixUps = [
      createMixUp('SVK', 'SVN', { count: 2 }),
      createMixUp('SVN', 'SVK', { count: 2 }),
      createMixUp('NER', 'NGA', { count: 3 }),
    ];

    expect(getMixUpPairs(mixUps, SKILLS).map((pair) => pair.count)).toEqual([4, 3]);
  });

  test('ranks the more recent of two equally frequent pairs first', () => {
    const mixUps = [createMixUp('NER', 'NGA'), createMixUp('SVK', 'SVN')];

    expect(getMixUpPairs(mixUps, SKILLS)[0].countryIds).toEqual(['SVK', 'SVN']);
  });

  test('counts every confusion once', () => {
    const anyMixUp = fc
      .tuple(
        fc.shuffledSubarray(['NER', 'NGA', 'SVK', 'SVN'], { minLength: 2, maxLength: 2 }),
        fc.record({ skill: fc.constantFrom(...SKILLS), count: fc.integer({ min: 1, max: 9 }) }),
      )
      .map(([[countryId, chosenId], overrides]) => createMixUp(countryId, chosenId, overrides));

    fc.assert(
      fc.property(fc.array(anyMixUp), (mixUps) => {
        expect(sumCounts(getMixUpPairs(mixUps, SKILLS))).toBe(sumCounts(mixUps));
      }),
    );
  });
});

describe('findMixUpPair', () => {
  const pairs = getMixUpPairs([createMixUp('SVK', 'SVN')], SKILLS);

  test('finds a pair given in reverse order', () => {
    expect(findMixUpPair(pairs, ['SVN', 'SVK'])).toBe(pairs[0]);
  });

  test('does not match a pair that shares one country', () => {
    expect(findMixUpPair(pairs, ['SVK', 'CZE'])).toBeUndefined();
  });
});
