import { getCountry } from '@/src/data/countries';
import { getTerritory } from '@/src/data/worldMap';
import type { Point } from '@/src/types/country';

import { RADIANS_PER_DEGREE } from './projection';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/**
 * Returns how far `toId` lies east (`x`) and north (`y`) of `fromId`, in degrees of arc and the
 * shorter way around the globe. World map coordinates would be sheared toward the map's edges.
 */
export function getOffset(fromId: string, toId: string): Point {
  const [fromLongitude, fromLatitude] = getTerritory(fromId).centroid;
  const [toLongitude, toLatitude] = getTerritory(toId).centroid;
  const longitudeChange = ((toLongitude - fromLongitude + 540) % 360) - 180;
  const middleLatitude = (fromLatitude + toLatitude) / 2;
  return {
    x: longitudeChange * Math.cos(middleLatitude * RADIANS_PER_DEGREE),
    y: toLatitude - fromLatitude,
  };
}

/** Returns the direction in which `toId` lies, seen from `fromId`. */
export function getCompassDirection(fromId: string, toId: string): CompassDirection {
  const { x, y } = getOffset(fromId, toId);
  const sectorCount = COMPASS_DIRECTIONS.length;
  const sectorIndex = Math.round((Math.atan2(x, y) / (2 * Math.PI)) * sectorCount);
  return COMPASS_DIRECTIONS[(sectorIndex + sectorCount) % sectorCount];
}

export function areNeighbors(countryId: string, otherId: string): boolean {
  return getCountry(countryId).neighborIds.includes(otherId);
}
