import { countries, regions } from '@/src/data/countries';
import type { Continent } from '@/src/types/country';
import type { AreaScope } from '@/src/types/quiz';

/** Returns the area's country ids, sorted, so that seeded quizzes do not depend on data file order. */
export function getAreaCountryIds(area: AreaScope): string[] {
  return countries
    .filter((country) => area.type === 'world' || country[area.type] === area.name)
    .map((country) => country.id)
    .sort();
}

/** Returns the continent that contains `area`, or `undefined` for the world. */
export function findContinent(area: AreaScope): Continent | undefined {
  if (area.type === 'region') return regions.find(({ name }) => name === area.name)?.continent;
  return area.type === 'continent' ? area.name : undefined;
}
