import { countries, getCountry } from '@/src/data/countries';
import type { Country } from '@/src/types/country';

import { getCompassDirection, getOffset, type CompassDirection } from './directions';

/** Identifies one country by its position, without its name. */
interface PositionClue {
  /** The region, or the continent when the region has the country's name. */
  area: string;
  /** The nearest country; it tells apart Nepal and Bhutan, which have the same neighbors. */
  referenceId: string;
  /** Where the country lies, seen from `referenceId`. */
  direction: CompassDirection;
  /** The nearest neighbors first. */
  neighborIds: string[];
  neighborCount: number;
}

const MAX_LISTED_NEIGHBOR_COUNT = 3;

function sortByDistance(origin: Country, candidates: readonly Country[]): Country[] {
  return candidates
    .map((country) => {
      const { x, y } = getOffset(origin.id, country.id);
      return { country, distance: Math.hypot(x, y) };
    })
    .sort((a, b) => a.distance - b.distance)
    .map(({ country }) => country);
}

export function createPositionClue(countryId: string): PositionClue {
  const country = getCountry(countryId);
  // "South Sudan" would give Sudan away, and "Nigeria" Niger.
  const isMentionable = (other: Country): boolean => !other.name.includes(country.name);
  const neighbors = sortByDistance(
    country,
    country.neighborIds.map(getCountry).filter(isMentionable),
  );
  const [reference] = sortByDistance(country, countries.filter(isMentionable));

  return {
    area: country.name.includes(country.region) ? country.continent : country.region,
    referenceId: reference.id,
    direction: getCompassDirection(reference.id, countryId),
    neighborIds: neighbors.slice(0, MAX_LISTED_NEIGHBOR_COUNT).map(({ id }) => id),
    neighborCount: country.neighborIds.length,
  };
}
