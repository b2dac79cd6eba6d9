import fc from 'fast-check';

import { countries } from '@/src/data/countries';

import { areNeighbors, getCompassDirection } from '../directions';

const OPPOSITES = { north: 'south', south: 'north', east: 'west', west: 'east' };

test.each([
  ['BOL', 'PRY', 'southeast'],
  ['ESP', 'PRT', 'west'],
  ['ARG', 'CHL', 'west'],
  ['USA', 'CAN', 'north'],
  ['LAO', 'VNM', 'southeast'],
  ['THA', 'MYS', 'south'],
  ['AUS', 'NZL', 'southeast'],
  ['FJI', 'WSM', 'northeast'],
  ['TON', 'TUV', 'northwest'],
  ['NZL', 'CHL', 'east'],
  ['JPN', 'USA', 'east'],
])('from %s, %s lies %s', (fromId, toId, expected) => {
  expect(getCompassDirection(fromId, toId)).toBe(expected);
});

test('the way back has the opposite direction', () => {
  const pair = fc.uniqueArray(fc.constantFrom(...countries), { minLength: 2, maxLength: 2 });

  fc.assert(
    fc.property(pair, ([a, b]) => {
      const expected = getCompassDirection(a.id, b.id).replace(
        /north|south|east|west/g,
        (word) => OPPOSITES[word],
      );

      expect(getCompassDirection(b.id, a.id)).toBe(expected);
    }),
  );
});

test('every border is listed on both sides', () => {
  const oneSided = countries.flatMap(({ id, neighborIds }) =>
    neighborIds.filter((neighborId) => !areNeighbors(neighborId, id)),
  );

  expect(oneSided).toEqual([]);
});
