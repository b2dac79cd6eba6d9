import { getCountry } from '@/src/data/countries';
import { smallStateOutlines } from '@/src/data/outlines';
import { getTerritory } from '@/src/data/worldMap';
import type { BoundingBox, Point } from '@/src/types/country';
import type { Outline, Ring } from '@/src/types/map';

import { containsPoint, expandBounds, getBounds, getCenter, getSize } from './bounds';
import { getOutlineExtent } from './outlineFrame';
import { createLocalProjection, unprojectPoint, WORLD_PROJECTION } from './projection';
import { formatPath, parseRing, splitPath } from './rings';
import { getLandPaths } from './shapes';

/** Outline units per world map unit; finer, so that rounding a second time adds no visible error. */
const OUTLINE_PRECISION = 4;

const NOMINAL_HEIGHT_POINTS = 240;

/** Land this many territory lengths away can be in view of the widest outline map. */
const SURROUNDING_RATIO = 1.25;

const MIN_VISIBLE_AREA_SHARE = 0.01;

/** Removes the world map's distortion by projecting its shapes again around the country's center. */
function reprojectOutline(countryId: string): Outline {
  const { capitalLon, capitalLat } = getCountry(countryId);
  const worldBounds = getTerritory(countryId).mainBounds;
  const { width, height } = getSize(worldBounds);
  const span = Math.max(width, height);

  const projectLonLat = createLocalProjection(
    unprojectPoint(getCenter(worldBounds)),
    WORLD_PROJECTION.scale * OUTLINE_PRECISION,
  );
  const reprojectPoint = (point: Point): Point => projectLonLat(unprojectPoint(point));
  const landPaths = getLandPaths(
    expandBounds(worldBounds, span * SURROUNDING_RATIO),
    span / NOMINAL_HEIGHT_POINTS,
  );
  const rings = landPaths.flatMap((land) =>
    splitPath(land.path).map((ringPath) => {
      const worldRing = parseRing(ringPath);
      const isOwn = land.countryId === countryId;
      const isMain = isOwn && worldRing.every((point) => containsPoint(worldBounds, point));
      return { isOwn, isMain, points: worldRing.map(reprojectPoint) };
    }),
  );

  const mainBounds = getBounds(
    rings.filter(({ isMain }) => isMain).flatMap(({ points }) => points),
  );
  const extent = getOutlineExtent(mainBounds);
  // This also drops a ring around the antipode, which the projection turns inside out.
  const isInView = (ring: Ring): boolean => ring.some((point) => containsPoint(extent, point));
  const createPath = (selected: typeof rings): string =>
    formatPath(selected.map(({ points }) => points).filter(isInView));

  return {
    countryPath: createPath(rings.filter(({ isOwn }) => isOwn)),
    surroundingPath: createPath(rings.filter(({ isOwn }) => !isOwn)),
    mainBounds,
    capitalPoint: projectLonLat([capitalLon, capitalLat]),
  };
}

export function getOutline(countryId: string): Outline {
  return smallStateOutlines[countryId] ?? reprojectOutline(countryId);
}

/** Whether the country is atolls or islets that are too small to see at the outline's scale. */
export function isScattered({ countryPath, mainBounds }: Outline): boolean {
  const getArea = (bounds: BoundingBox): number => getSize(bounds).width * getSize(bounds).height;
  const islandAreas = splitPath(countryPath).map((path) => getArea(getBounds(parseRing(path))));
  return Math.max(...islandAreas) < getArea(mainBounds) * MIN_VISIBLE_AREA_SHARE;
}
