import fc from 'fast-check';

import { createSeededRandom } from '@/src/features/random/random';

import { pickChoiceIds } from '../distractors';

test.each([
  ['flag', 'TCD', ['TCD', 'ROU']],
  ['flag', 'MCO', ['IDN', 'MCO']],
  ['countryToCapital', 'PSE', ['ISR', 'PSE']],
  ['capitalToCountry', 'ISR', ['ISR', 'PSE']],
  ['countryToCapital', 'JOR', ['ISR', 'PSE']],
  ['countryToCapital', 'BOL', ['BOL', 'GNQ']],
])('a %s question on %s never offers both of %j', (skill, countryId, pair) => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const choiceIds = pickChoiceIds({ countryId, skill }, pair, createSeededRandom(seed));
      expect(choiceIds).not.toEqual(expect.arrayContaining(pair));
    }),
  );
});
