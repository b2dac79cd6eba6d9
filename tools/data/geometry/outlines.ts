import { geoAzimuthalEqualArea, geoCentroid, type GeoProjection } from 'd3-geo';
import type { Polygon } from 'geojson';

import { expandBounds, getBounds } from '@/src/features/map/bounds';
import { getOutlineExtent } from '@/src/features/map/outlineFrame';
import { formatPath } from '@/src/features/map/rings';
import type { LonLat, Outline } from '@/src/types/map';

import { EARTH_RADIUS_KM, getLandMasses, selectMainTerritory } from './landMasses';
import { projectPoint, projectRings } from './project';
import { simplifyAtlas } from './simplify';
import type { Atlas } from './sources';

/** The main territory is fitted into this size, in outline units of about half a screen point. */
const TERRITORY_SIZE: [number, number] = [600, 400];
const COUNTRY_TOLERANCE = 1.6;
const SURROUNDING_TOLERANCE = 3.5;

/** Keeps the strokes of clipped edges out of view. */
const CLIP_MARGIN = 4;

/** The source has only placeholder shapes for these, so each is a marker on its neighbor's map. */
const FRAMED_COUNTRY_OVERRIDES: Record<string, string> = { MCO: 'FRA', VAT: 'ITA' };

function fitProjection(landMasses: Polygon[]): GeoProjection {
  const territory = { type: 'GeometryCollection' as const, geometries: landMasses };
  const [longitude, latitude] = geoCentroid(territory);
  return geoAzimuthalEqualArea()
    .rotate([-longitude, -latitude])
    .clipAngle(90)
    .precision(0)
    .fitSize(TERRITORY_SIZE, territory);
}

/** Projects country `id` and the land around it, centered on its main territory. */
export function createOutline(atlas: Atlas, id: string, capital: LonLat): Outline {
  const framedId = FRAMED_COUNTRY_OVERRIDES[id] ?? id;
  const mainTerritory = selectMainTerritory(framedId, getLandMasses(atlas, framedId), capital);
  const projection = fitProjection(mainTerritory);
  const mainBounds = getBounds(projectRings(projection, mainTerritory).flat());

  const [minX, minY, maxX, maxY] = expandBounds(getOutlineExtent(mainBounds), CLIP_MARGIN);
  projection.clipExtent([
    [minX, minY],
    [maxX, maxY],
  ]);
  const kmPerUnit = EARTH_RADIUS_KM / projection.scale();
  const simplified = simplifyAtlas(
    atlas,
    (shapeId) => kmPerUnit * (shapeId === id ? COUNTRY_TOLERANCE : SURROUNDING_TOLERANCE),
  );
  const createPath = (shapeId: string): string =>
    formatPath(projectRings(projection, getLandMasses(simplified, shapeId)));

  return {
    countryPath: createPath(id),
    surroundingPath: [...atlas.shapes.keys()]
      .filter((shapeId) => shapeId !== id)
      .map(createPath)
      .join(''),
    mainBounds,
    capitalPoint: projectPoint(projection, capital),
  };
}
