import fc from 'fast-check';

import { isSelfRevealing } from '@/src/features/quiz/questions';
import { createSeededRandom } from '@/src/features/random/random';
import { createLearner } from '@/test/helpers/builders';

import { getTimedTopics, pickTimedTopic } from '../timedTopics';

const melanesiaPool = getTimedTopics({ type: 'region', name: 'Melanesia' }, createLearner());

function drawCountryIds(pool, count, seed) {
  const random = createSeededRandom(seed);
  const asked = [];
  while (asked.length < count) asked.push(pickTimedTopic(pool, asked, random));
  return asked.map((topic) => topic.countryId);
}

test('getTimedTopics leaves out capitals that reveal their country', () => {
  expect(getTimedTopics({ type: 'world' }, createLearner()).filter(isSelfRevealing)).toEqual([]);
});

describe('pickTimedTopic', () => {
  test('asks every country before repeating one', () => {
    fc.assert(
      fc.property(fc.string(), (seed) => {
        expect(drawCountryIds(melanesiaPool, 4, seed).sort()).toEqual(['FJI', 'PNG', 'SLB', 'VUT']);
      }),
    );
  });

  test('never asks about a country twice in a row', () => {
    const countryIds = drawCountryIds(melanesiaPool, 200, 'seed');
    expect(countryIds.filter((id, index) => id === countryIds[index + 1])).toEqual([]);
  });

  test('does not run out with a pool of one country', () => {
    expect(drawCountryIds([{ countryId: 'FRA', skill: 'flag' }], 3, 'seed')).toEqual([
      'FRA',
      'FRA',
      'FRA',
    ]);
  });
});
