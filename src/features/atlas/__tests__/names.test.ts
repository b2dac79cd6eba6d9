import { getCountry } from '@/src/data/countries';

import { getAreaInSentence, getNameInSentence } from '../names';

test.each([
  ['NLD', 'the Netherlands'],
  ['PER', 'Peru'],
])('getNameInSentence writes %s as "%s"', (countryId, expectedName) => {
  expect(getNameInSentence(getCountry(countryId))).toBe(expectedName);
});

test.each([
  ['FRA', 'Western Europe'],
  ['CUB', 'the Caribbean'],
  ['FSM', 'Oceania'],
])('getAreaInSentence locates %s in %s', (countryId, expectedArea) => {
  expect(getAreaInSentence(getCountry(countryId))).toBe(expectedArea);
});
