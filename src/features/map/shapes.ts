import { countries } from '@/src/data/countries';
import { worldMap } from '@/src/data/worldMap';
import type { BoundingBox } from '@/src/types/country';
import type { Ring } from '@/src/types/map';

import { getBounds, intersectsBounds } from './bounds';
import { WORLD_SIZE } from './projection';
import { parseRing, splitPath } from './rings';

interface ParsedRing {
  path: string;
  points: Ring;
  bounds: BoundingBox;
}

export interface Shape {
  /** `null` for the land that belongs to none of the countries. */
  countryId: string | null;
  bounds: BoundingBox;
  overviewPath: string;
  /** Parses the full-detail path on the first call, so that start-up parses no shape. */
  getRings: () => ParsedRing[];
}

interface LandPath {
  countryId: string | null;
  path: string;
}

/** From this zoom outward, the overview paths are accurate to about a screen point. */
const OVERVIEW_UNITS_PER_POINT = 16;

/** react-native-svg rasterizes on the CPU, so one drawing is limited to this many vertices. */
const MAX_VERTEX_COUNT = 20_000;

function parseRings(shapePath: string): ParsedRing[] {
  return splitPath(shapePath).map((path) => {
    const points = parseRing(path);
    return { path, points, bounds: getBounds(points) };
  });
}

function createRingLoader(shapePath: string): Shape['getRings'] {
  let rings: ParsedRing[] | undefined;
  return () => (rings ??= parseRings(shapePath));
}

const countryShapes: Shape[] = countries.map(({ id, bbox, shapePath }) => ({
  countryId: id,
  bounds: bbox,
  overviewPath: worldMap.overviewPaths[id],
  getRings: createRingLoader(shapePath),
}));

const otherLandShape: Shape = {
  countryId: null,
  bounds: [0, 0, WORLD_SIZE.width, WORLD_SIZE.height],
  overviewPath: worldMap.otherLandOverviewPath,
  getRings: createRingLoader(worldMap.otherLandPath),
};

export const landShapes = [otherLandShape, ...countryShapes];

/** Returns the land that intersects `bounds`, at the level of detail that suits `unitsPerPoint`. */
export function getLandPaths(bounds: BoundingBox, unitsPerPoint: number): LandPath[] {
  const isVisible = (item: Shape | ParsedRing): boolean => intersectsBounds(item.bounds, bounds);
  const shapes = landShapes.filter(isVisible);
  const countVertices = (): number =>
    shapes
      .flatMap((shape) => shape.getRings().filter(isVisible))
      .reduce((count, ring) => count + ring.points.length, 0);

  if (unitsPerPoint >= OVERVIEW_UNITS_PER_POINT || countVertices() > MAX_VERTEX_COUNT) {
    return shapes.map(({ countryId, overviewPath }) => ({ countryId, path: overviewPath }));
  }
  return shapes.map(({ countryId, getRings }) => {
    const visibleRings = getRings().filter(isVisible);
    return { countryId, path: visibleRings.map((ring) => ring.path).join('') };
  });
}
