import { getBounds } from '@/src/features/map/bounds';
import { formatPath } from '@/src/features/map/rings';
import type { Country } from '@/src/types/country';
import type { LonLat, Ring } from '@/src/types/map';
import { readGeneratedJson, writeGeneratedJson } from '@/tools/data/files';

import { createFrames } from './frames';
import { getAreaKm2, getLandMasses } from './landMasses';
import { getNeighborIds } from './neighbors';
import { createOutline } from './outlines';
import { projectPoint, projectRings, worldProjection } from './project';
import { simplifyAtlas } from './simplify';
import { readAtlases, type Atlas } from './sources';
import { createTerritory } from './territories';

type Capitals = [countryId: string, capital: LonLat][];

/** An outline map enlarges small countries more, so the tolerance is a share of the country's size. */
const DETAIL_TOLERANCE_RATIO = 1 / 190;
const MAX_DETAIL_TOLERANCE_KM = 10;
const OVERVIEW_TOLERANCE_KM = 26;
const MIN_OVERVIEW_AREA_KM2 = 1_000;

/** Countries under this area get a 1:10m outline; the app derives the others from the world map. */
const MAX_OUTLINE_AREA_KM2 = 45_000;

function getTotalAreaKm2(atlas: Atlas, id: string): number {
  return getLandMasses(atlas, id).reduce((sum, landMass) => sum + getAreaKm2(landMass), 0);
}

function mapCapitals<T>(
  capitals: Capitals,
  createValue: (id: string, capital: LonLat) => T,
): Record<string, T> {
  return Object.fromEntries(capitals.map(([id, capital]) => [id, createValue(id, capital)]));
}

function generateWorldMap(atlas: Atlas, capitals: Capitals): void {
  const detail = simplifyAtlas(atlas, (id) =>
    Math.min(
      Math.sqrt(getTotalAreaKm2(atlas, id)) * DETAIL_TOLERANCE_RATIO,
      MAX_DETAIL_TOLERANCE_KM,
    ),
  );
  const overview = simplifyAtlas(atlas, () => OVERVIEW_TOLERANCE_KM);
  const getDetailRings = (id: string): Ring[] =>
    projectRings(worldProjection, getLandMasses(detail, id));
  const getOverviewRings = (id: string): Ring[] =>
    projectRings(
      worldProjection,
      getLandMasses(overview, id).filter((land) => getAreaKm2(land) >= MIN_OVERVIEW_AREA_KM2),
    );

  const countryIds = new Set(capitals.map(([id]) => id));
  const otherLandIds = [...atlas.shapes.keys()].filter((id) => !countryIds.has(id)).sort();
  const neighborIds = getNeighborIds(atlas);

  writeGeneratedJson(
    'geometry.json',
    mapCapitals(capitals, (id, capital) => ({
      shapePath: formatPath(getDetailRings(id)),
      bbox: getBounds(getDetailRings(id).flat()),
      capitalPoint: projectPoint(worldProjection, capital),
      neighborIds: neighborIds[id].filter((neighborId) => countryIds.has(neighborId)),
    })),
  );
  writeGeneratedJson('worldMap.json', {
    frames: createFrames(),
    territories: mapCapitals(capitals, (id, capital) =>
      createTerritory(id, getLandMasses(detail, id), capital),
    ),
    overviewPaths: mapCapitals(capitals, (id) => formatPath(getOverviewRings(id))),
    otherLandPath: formatPath(otherLandIds.flatMap(getDetailRings)),
    otherLandOverviewPath: formatPath(otherLandIds.flatMap(getOverviewRings)),
  });
}

function generateOutlines(atlas: Atlas, capitals: Capitals): void {
  const smallStates = capitals.filter(([id]) => getTotalAreaKm2(atlas, id) < MAX_OUTLINE_AREA_KM2);
  writeGeneratedJson(
    'outlines.json',
    mapCapitals(smallStates, (id, capital) => createOutline(atlas, id, capital)),
  );
}

/** Writes geometry.json, worldMap.json and outlines.json for the countries in countries.json. */
export function generateGeometry(): void {
  const capitals: Capitals = readGeneratedJson<Country[]>('countries.json').map((country) => [
    country.id,
    [country.capitalLon, country.capitalLat],
  ]);
  const { worldAtlas, outlineAtlas } = readAtlases();
  generateWorldMap(worldAtlas, capitals);
  generateOutlines(outlineAtlas, capitals);
}
