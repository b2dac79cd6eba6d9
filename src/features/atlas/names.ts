import type { Country } from '@/src/types/country';

import { normalizeName } from './normalizeName';

/** Returns the name as it appears inside a sentence: "Peru", "the Netherlands". */
export function getNameInSentence(country: Country): string {
  return country.hasDefiniteArticle ? `the ${country.name}` : country.name;
}

/** Returns the region as it appears after "in", or the continent if the region has the country's name. */
export function getAreaInSentence({ name, region, continent }: Country): string {
  if (region === name) return continent;
  return region === 'Caribbean' ? `the ${region}` : region;
}

/** Returns `countries` in alphabetical order, ignoring accents. */
export function sortByName(countries: Country[]): Country[] {
  return countries
    .map((country) => ({ country, sortKey: normalizeName(country.name) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ country }) => country);
}
