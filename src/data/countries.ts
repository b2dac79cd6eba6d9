import type { Country, CountryFacts, CountryGeometry, Region } from '@/src/types/country';

import generatedFacts from './generated/countries.json';
import generatedGeometry from './generated/geometry.json';

// TypeScript widens JSON to `string` and `number[]`; the generator type-checks these records.
const geometryById = generatedGeometry as unknown as Record<string, CountryGeometry>;

/** Sorted by id. */
export const countries: Country[] = (generatedFacts as CountryFacts[]).map((facts) => ({
  ...facts,
  ...geometryById[facts.id],
}));

/** Sorted by continent, then by name. */
export const regions: Region[] = [
  ...new Map(countries.map((country) => [country.region, country.continent])),
]
  .map(([name, continent]) => ({ name, continent }))
  .sort((a, b) => (a.continent + a.name < b.continent + b.name ? -1 : 1));

const countriesById = new Map(countries.map((country) => [country.id, country]));

export function isCountryId(id: string): boolean {
  return countriesById.has(id);
}

export function getCountry(id: string): Country {
  const country = countriesById.get(id);
  if (!country) throw new Error(`id must be a known country id, received "${id}"`);
  return country;
}
