import { renderHook } from '@testing-library/react-native';

import { countries } from '@/src/data/countries';

import { useMapText } from '../useMapText';

function renderMapText() {
  return renderHook(useMapText).result.current;
}

test('describePosition gives every country a different text', () => {
  const { describePosition } = renderMapText();
  const texts = countries.map(({ id }) => describePosition(id));

  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});

test('describePosition never contains the name of its country', () => {
  const { describePosition } = renderMapText();

  const revealed = countries.filter(({ id, name }) => describePosition(id).includes(name));

  expect(revealed.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['PRT', 'Southern Europe: west of Spain. Borders Spain.'],
  ['PRY', 'South America: southeast of Bolivia. Borders Bolivia, Argentina and Brazil.'],
  ['LKA', 'Southern Asia: northeast of the Maldives. No land borders.'],
])('describePosition describes %s', (countryId, expected) => {
  expect(renderMapText().describePosition(countryId)).toBe(expected);
});

test('describePosition counts the neighbors that it does not list', () => {
  expect(renderMapText().describePosition('DEU')).toContain('Borders 9 countries, including');
});

test.each([
  ['BOL', 'PRY', 'Paraguay is its neighbor to the southeast.'],
  ['POL', 'NLD', 'The Netherlands is farther west.'],
])('describeMiss points from %s to %s', (chosenId, targetId, expected) => {
  expect(renderMapText().describeMiss(chosenId, targetId)).toBe(expected);
});
