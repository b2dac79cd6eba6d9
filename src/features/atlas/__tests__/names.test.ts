import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';

test.each([
  ['NLD', 'the Netherlands'],
  ['PER', 'Peru'],
])('getNameInSentence writes %s as "%s"', (countryId, expectedName) => {
  expect(getNameInSentence(getCountry(countryId))).toBe(expectedName);
});
