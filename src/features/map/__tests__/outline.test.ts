import { countries } from '@/src/data/countries';

import { containsPoint, expandBounds, getSize } from '../bounds';
import { getOutline, isScattered } from '../outline';

test('every outline has its capital within its main territory', () => {
  const misplaced = countries.filter(({ id }) => {
    const { mainBounds, capitalPoint } = getOutline(id);
    const coastTolerance = getSize(mainBounds).width * 0.03;
    return !containsPoint(expandBounds(mainBounds, coastTolerance), capitalPoint);
  });

  expect(misplaced.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['ISL', 'which the world map stretches', 500 / 350],
  ['USA', 'without Alaska and Hawaii', 4_550 / 2_850],
  ['FRA', 'with Corsica but no overseas part', 1_140 / 1_060],
  ['PRT', 'without the Azores and Madeira', 280 / 570],
])('the outline of %s, %s, has its true aspect ratio', (countryId, _, expectedRatio) => {
  const { width, height } = getSize(getOutline(countryId).mainBounds);

  expect(width / height / expectedRatio).toBeCloseTo(1, 1);
});

test.each([
  ['TUV', true],
  ['MDV', true],
  ['IDN', false],
  ['NRU', false],
])('isScattered for %s is %s', (countryId, expected) => {
  expect(isScattered(getOutline(countryId))).toBe(expected);
});
