import type { BoundingBox } from '@/src/types/country';

import { projectPoint, worldProjection } from './project';

/** Degrees; `west` and `east` apply at the middle latitude. */
type Extent = [west: number, south: number, east: number, north: number];

/** Set explicitly, because overseas parts and Siberia would stretch a computed frame. */
const FRAME_EXTENTS: Record<string, Extent> = {
  World: [-152, -57, 197, 84],

  Africa: [-28, -37, 63, 39],
  Asia: [23, -12, 142, 56],
  Europe: [-25, 33, 41, 72],
  'North America': [-122, 5, -60, 66],
  Oceania: [104, -48, 193, 15],
  'South America': [-86, -57, -32, 14],

  'Eastern Africa': [19, -28, 62, 19],
  'Middle Africa': [1, -19, 33, 25],
  'Northern Africa': [-18, 7, 41, 39],
  'Southern Africa': [9, -36, 36, -16],
  'Western Africa': [-28, -2, 18, 28],
  'Central Asia': [45, 34, 88, 56],
  'Eastern Asia': [70, 17, 143, 55],
  'Southeast Asia': [88, -12, 142, 29],
  'Southern Asia': [42, -1, 97, 41],
  'Western Asia': [24, 11, 63, 45],
  'Eastern Europe': [4, 40, 48, 61],
  'Northern Europe': [-25, 49, 34, 72],
  'Southern Europe': [-19, 33, 29, 48],
  'Western Europe': [-6, 41, 18, 56],
  Caribbean: [-85, 9, -58, 28],
  'North and Central America': [-122, 5, -62, 62],
  'Australasia and Polynesia': [108, -48, 197, -5],
  Melanesia: [135, -25, 183, 1],
  Micronesia: [120, -13, 180, 15],
};

function projectExtent([west, south, east, north]: Extent): BoundingBox {
  const middleLatitude = (south + north) / 2;
  const minX = projectPoint(worldProjection, [west, middleLatitude]).x;
  // Mirrored around the center, because `east` can lie past the edge of the map.
  const centerX = projectPoint(worldProjection, [(west + east) / 2, middleLatitude]).x;
  return [
    Math.round(minX),
    Math.round(projectPoint(worldProjection, [west, north]).y),
    Math.round(2 * centerX - minX),
    Math.round(projectPoint(worldProjection, [west, south]).y),
  ];
}

/** Returns the opening view of each continent and region, in world map coordinates. */
export function createFrames(): Record<string, BoundingBox> {
  return Object.fromEntries(
    Object.entries(FRAME_EXTENTS).map(([name, extent]) => [name, projectExtent(extent)]),
  );
}
