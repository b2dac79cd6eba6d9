import { geoCentroid } from 'd3-geo';
import type { Polygon } from 'geojson';
import polylabel from 'polylabel';

import { getBounds } from '@/src/features/map/bounds';
import { isInsideRings } from '@/src/features/map/rings';
import type { Anchor, LonLat, Territory } from '@/src/types/map';

import { findNearestLandMass, getAreaKm2, selectMainTerritory } from './landMasses';
import { projectPoint, projectRings, roundToTenth, worldProjection } from './project';

const TINY_AREA_KM2 = 30_000;
const POLYLABEL_PRECISION = 0.05;

/** The land masses that get anchors, where the largest alone will not do; the capital's first. */
const ANCHOR_OVERRIDES: Record<string, Record<string, LonLat>> = {
  FSM: { Pohnpei: [158.2, 6.9], Chuuk: [151.8, 7.4], Yap: [138.1, 9.5] },
  KIR: { Tarawa: [173, 1.4], Kanton: [-171.7, -2.8], Kiritimati: [-157.4, 1.9] },
  MYS: { Peninsula: [101.3, 2.9] },
};

/** Returns the centroid of `landMass`, or its innermost point when the centroid is outside. */
function createAnchor(landMass: Polygon): Anchor {
  const rings = projectRings(worldProjection, [landMass]);
  const centroid = projectPoint(worldProjection, geoCentroid(landMass));
  const isCentroidOnLand = isInsideRings(rings, centroid);
  const innermost = polylabel(
    rings.map((ring) => ring.map(({ x, y }) => [x, y])),
    POLYLABEL_PRECISION,
  );
  const { x, y } = isCentroidOnLand ? centroid : { x: innermost[0], y: innermost[1] };
  return { x: roundToTenth(x), y: roundToTenth(y), landRadius: roundToTenth(innermost.distance) };
}

export function createTerritory(id: string, landMasses: Polygon[], capital: LonLat): Territory {
  const mainTerritory = selectMainTerritory(id, landMasses, capital);
  const anchorLandMasses =
    id in ANCHOR_OVERRIDES
      ? Object.values(ANCHOR_OVERRIDES[id]).map((lonLat) => findNearestLandMass(landMasses, lonLat))
      : [mainTerritory[0]];
  const [longitude, latitude] = geoCentroid(anchorLandMasses[0]);
  return {
    isTiny: getAreaKm2(landMasses[0]) < TINY_AREA_KM2,
    mainBounds: getBounds(projectRings(worldProjection, mainTerritory).flat()),
    centroid: [roundToTenth(longitude), roundToTenth(latitude)],
    anchors: anchorLandMasses.map(createAnchor),
  };
}
