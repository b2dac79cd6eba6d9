import { getCountry } from '@/src/data/countries';
import { getFrameBounds, getTerritory } from '@/src/data/worldMap';
import type { BoundingBox } from '@/src/types/country';
import type { Camera, Size } from '@/src/types/map';

import { getMainAnchor } from './anchors';
import { getDistance, mergeBounds } from './bounds';
import { clamp, clampCamera, fitCamera } from './camera';

/** Leaves room for a label or the zoom buttons beside the countries. */
const LABEL_CLEARANCE_POINTS = 60;
const MIN_ANCHOR_GAP_POINTS = 40;

/** In world map units. Fitting all of Russia beside Estonia would make Estonia a speck. */
const MAX_CORE_RADIUS = 400;

/** Returns the part of the country's main territory that is near its anchor. */
function getCoreBounds(countryId: string): BoundingBox {
  const [minX, minY, maxX, maxY] = getTerritory(countryId).mainBounds;
  const { x, y } = getMainAnchor(countryId);
  return [
    Math.max(minX, x - MAX_CORE_RADIUS),
    Math.max(minY, y - MAX_CORE_RADIUS),
    Math.min(maxX, x + MAX_CORE_RADIUS),
    Math.min(maxY, y + MAX_CORE_RADIUS),
  ];
}

function getRegionBounds(countryId: string): BoundingBox {
  return getFrameBounds(getCountry(countryId).region);
}

export function getFrameCamera(frame: string, viewport: Size): Camera {
  return fitCamera(getFrameBounds(frame), viewport);
}

/**
 * Centers `countryIds` at the zoom of the first one's region. It zooms in further to tell them
 * apart, or out to fit them.
 */
export function getFocusCamera(countryIds: readonly string[], viewport: Size): Camera {
  const [firstId, ...otherIds] = countryIds;
  const bounds = mergeBounds([getTerritory(firstId).mainBounds, ...otherIds.map(getCoreBounds)]);
  const fitted = fitCamera(bounds, viewport, LABEL_CLEARANCE_POINTS);
  const preferredUnitsPerPoint = Math.min(
    fitCamera(getRegionBounds(firstId), viewport).unitsPerPoint,
    ...otherIds.map(
      (id) => getDistance(getMainAnchor(firstId), getMainAnchor(id)) / MIN_ANCHOR_GAP_POINTS,
    ),
  );
  const unitsPerPoint = Math.max(fitted.unitsPerPoint, preferredUnitsPerPoint);
  return clampCamera({ ...fitted, unitsPerPoint }, viewport);
}

/** Shows `countryId` with its region, shifted if its label or marker would be cut off. */
export function getLocatorCamera(countryId: string, viewport: Size): Camera {
  const bounds = mergeBounds([getRegionBounds(countryId), getTerritory(countryId).mainBounds]);
  const { x, y, unitsPerPoint } = fitCamera(bounds, viewport);
  const anchor = getMainAnchor(countryId);
  const clampAxis = (center: number, anchorPosition: number, length: number): number => {
    const maxOffset = Math.max(length / 2 - LABEL_CLEARANCE_POINTS, 0) * unitsPerPoint;
    return clamp(center, anchorPosition - maxOffset, anchorPosition + maxOffset);
  };
  return {
    x: clampAxis(x, anchor.x, viewport.width),
    y: clampAxis(y, anchor.y, viewport.height),
    unitsPerPoint,
  };
}
