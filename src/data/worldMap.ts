import type { BoundingBox } from '@/src/types/country';
import type { Territory } from '@/src/types/map';

import generatedWorldMap from './generated/worldMap.json';

interface WorldMapData {
  /** The opening view of the world, and of each continent and region, by name. */
  frames: Record<string, BoundingBox>;
  territories: Record<string, Territory>;
  /** Low-detail counterparts of `Country.shapePath`, without small islands. */
  overviewPaths: Record<string, string>;
  /** Land that belongs to none of the countries, such as Greenland. */
  otherLandPath: string;
  otherLandOverviewPath: string;
}

// TypeScript widens the JSON's bounding boxes to `number[]`.
export const worldMap = generatedWorldMap as unknown as WorldMapData;

export const WORLD_FRAME = 'World';

export function getFrameBounds(frame: string): BoundingBox {
  const bounds = worldMap.frames[frame];
  if (!bounds) {
    throw new Error(`frame must be "${WORLD_FRAME}", a continent or a region, received "${frame}"`);
  }
  return bounds;
}

export function getTerritory(countryId: string): Territory {
  const territory = worldMap.territories[countryId];
  if (!territory) throw new Error(`countryId must be a known country id, received "${countryId}"`);
  return territory;
}
