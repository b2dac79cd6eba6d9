import { countries, getCountry } from '@/src/data/countries';

const regionPopulations: Record<string, number> = {};
for (const { region, population } of countries) {
  regionPopulations[region] = (regionPopulations[region] ?? 0) + population;
}

/** Sorts countries region by region, with the most populous regions and countries first. */
export function sortForTeaching(countryIds: readonly string[]): string[] {
  return countryIds
    .map((countryId) => getCountry(countryId))
    .sort(
      (a, b) =>
        regionPopulations[b.region] - regionPopulations[a.region] || b.population - a.population,
    )
    .map((country) => country.id);
}
