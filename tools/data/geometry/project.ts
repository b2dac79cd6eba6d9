import { geoNaturalEarth1, geoPath, type GeoProjection } from 'd3-geo';
import type { Polygon } from 'geojson';

import { WORLD_PROJECTION } from '@/src/features/map/projection';
import type { Point } from '@/src/types/country';
import type { LonLat, Ring } from '@/src/types/map';

export const worldProjection = geoNaturalEarth1()
  .rotate([-WORLD_PROJECTION.centralMeridian, 0])
  .scale(WORLD_PROJECTION.scale)
  .translate([WORLD_PROJECTION.translate.x, WORLD_PROJECTION.translate.y])
  .precision(0);

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function projectPoint(projection: GeoProjection, lonLat: LonLat): Point {
  const projected = projection(lonLat);
  if (!projected) throw new Error(`lonLat ${lonLat} is outside the projection`);
  return { x: roundToTenth(projected[0]), y: roundToTenth(projected[1]) };
}

function hasArea([first, ...others]: Ring): boolean {
  return others.some(
    ({ x, y }) =>
      (x - first.x) * (others[0].y - first.y) !== (y - first.y) * (others[0].x - first.x),
  );
}

/** Rounds `ring` to integers. A ring that collapses becomes one grid cell, so no island is lost. */
function snapToGrid(ring: Ring): Ring {
  const rounded = ring.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const distinct = rounded.filter(({ x, y }, index) => {
    const next = rounded[(index + 1) % rounded.length];
    return x !== next.x || y !== next.y;
  });
  if (hasArea(distinct)) return distinct;
  const [x, y] = [Math.floor(ring[0].x), Math.floor(ring[0].y)];
  return [
    { x, y },
    { x: x + 1, y },
    { x: x + 1, y: y + 1 },
    { x, y: y + 1 },
  ];
}

/** Projects and clips `landMasses` to rings with integer coordinates. */
export function projectRings(projection: GeoProjection, landMasses: Polygon[]): Ring[] {
  const rings: Ring[] = [];
  const drawPolygon = geoPath(projection, {
    moveTo: (x, y) => rings.push([{ x, y }]),
    lineTo: (x, y) => rings[rings.length - 1].push({ x, y }),
    arc: () => {},
    beginPath: () => {},
    closePath: () => {},
  });
  landMasses.forEach((landMass) => drawPolygon(landMass));
  return rings.map(snapToGrid);
}
