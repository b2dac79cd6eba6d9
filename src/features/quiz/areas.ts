import { countries } from '@/src/data/countries';
import type { AreaScope } from '@/src/types/quiz';

/** Returns the area's country ids, sorted, so that seeded quizzes do not depend on data file order. */
export function getAreaCountryIds(area: AreaScope): string[] {
  return countries
    .filter((country) => area.type === 'world' || country[area.type] === area.name)
    .map((country) => country.id)
    .sort();
}
