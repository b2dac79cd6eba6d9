import { getTerritory, worldMap } from '@/src/data/worldMap';
import type { Point } from '@/src/types/country';
import type { Anchor } from '@/src/types/map';

import { getDistance } from './bounds';

export interface CountryAnchor extends Anchor {
  countryId: string;
}

/** Land with a smaller `landRadius` on screen is too small to see. */
const MIN_VISIBLE_RADIUS_POINTS = 2.5;

export const tinyCountryAnchors: CountryAnchor[] = Object.entries(worldMap.territories)
  .filter(([, territory]) => territory.isTiny)
  .flatMap(([countryId, { anchors }]) => anchors.map((anchor) => ({ ...anchor, countryId })));

export function getMainAnchor(countryId: string): Anchor {
  return getTerritory(countryId).anchors[0];
}

/** Returns the anchors that are drawn as markers at `unitsPerPoint`. */
export function getMarkers(unitsPerPoint: number): CountryAnchor[] {
  return tinyCountryAnchors.filter(
    ({ landRadius }) => landRadius / unitsPerPoint < MIN_VISIBLE_RADIUS_POINTS,
  );
}

/** Returns the `anchors` within `maxDistance` of `point`, nearest first. */
export function findNearbyAnchors(
  anchors: readonly CountryAnchor[],
  point: Point,
  maxDistance: number,
): CountryAnchor[] {
  return anchors
    .filter((anchor) => getDistance(anchor, point) <= maxDistance)
    .sort((a, b) => getDistance(a, point) - getDistance(b, point));
}
