import type { Point } from '@/src/types/country';
import type { Camera } from '@/src/types/map';

import { findNearbyAnchors, getMarkers, tinyCountryAnchors, type CountryAnchor } from './anchors';
import { findCountryAtPoint, isOnOtherLand } from './hitTest';

export interface MapTap {
  /** In world map coordinates. */
  point: Point;
  unitsPerPoint: number;
}

export type TapOutcome =
  | { type: 'answer'; countryId: string }
  | { type: 'ambiguous'; camera: Camera }
  | { type: 'sea' }
  | { type: 'otherLand' };

const TINY_TOLERANCE_POINTS = 24;
const MARKER_TOLERANCE_POINTS = 10;

/** Spreads the tolerance circle over a small phone's map, so every candidate stays in view. */
const AMBIGUOUS_ZOOM_FACTOR = 5;

function findTinyAnchors({ point, unitsPerPoint }: MapTap): CountryAnchor[] {
  return findNearbyAnchors(tinyCountryAnchors, point, TINY_TOLERANCE_POINTS * unitsPerPoint);
}

/** A marker is drawn on top of the land, so it takes the tap from the country under it. */
function findDrawnCountry({ point, unitsPerPoint }: MapTap): string | null {
  const tolerance = MARKER_TOLERANCE_POINTS * unitsPerPoint;
  const [marker] = findNearbyAnchors(getMarkers(unitsPerPoint), point, tolerance);
  return marker?.countryId ?? findCountryAtPoint(point);
}

/** Returns the country that `tap` selects outside a question, or `null` when there is none. */
export function findTappedCountry(tap: MapTap): string | null {
  return findDrawnCountry(tap) ?? findTinyAnchors(tap)[0]?.countryId ?? null;
}

/** Decides what `tap` means in the question that asks for `targetId`. */
export function resolveTap(tap: MapTap, targetId: string): TapOutcome {
  if (findCountryAtPoint(tap.point) === targetId) return { type: 'answer', countryId: targetId };

  const targetRank = findTinyAnchors(tap).findIndex(({ countryId }) => countryId === targetId);
  if (targetRank === 0) return { type: 'answer', countryId: targetId };
  if (targetRank > 0) {
    // Another tiny country is nearer; otherwise one tap would be right for six Caribbean states.
    const unitsPerPoint = tap.unitsPerPoint / AMBIGUOUS_ZOOM_FACTOR;
    return { type: 'ambiguous', camera: { ...tap.point, unitsPerPoint } };
  }

  const countryId = findDrawnCountry(tap);
  if (countryId) return { type: 'answer', countryId };
  return { type: isOnOtherLand(tap.point) ? 'otherLand' : 'sea' };
}
