import { geoArea, geoDistance } from 'd3-geo';
import type { Polygon } from 'geojson';
import { feature } from 'topojson-client';

import type { LonLat } from '@/src/types/map';

import type { Atlas } from './sources';

export const EARTH_RADIUS_KM = 6371;

/** A land mass belongs to the main territory when it is this close to another that does. */
const DEFAULT_MAX_GAP_KM = 300;

const MAX_GAP_KM_OVERRIDES: Record<string, number> = {
  FSM: 1_300,
  MHL: 400,
  MYS: 700,
  PLW: 100,
  SYC: 100,
};

export function getAreaKm2(landMass: Polygon): number {
  return geoArea(landMass) * EARTH_RADIUS_KM ** 2;
}

/** d3-geo reads a counterclockwise ring as the rest of the sphere; some atolls are wound so. */
function fixWindingOrder(polygon: Polygon): Polygon {
  if (geoArea(polygon) < 2 * Math.PI) return polygon;
  return { type: 'Polygon', coordinates: polygon.coordinates.map((ring) => ring.toReversed()) };
}

/** Returns the polygons of shape `id`, largest first. */
export function getLandMasses({ topology, shapes }: Atlas, id: string): Polygon[] {
  const shape = shapes.get(id);
  if (!shape) throw new Error(`The source data has no shape with id ${id}`);
  return feature(topology, shape)
    .geometry.coordinates.map((coordinates) => fixWindingOrder({ type: 'Polygon', coordinates }))
    .map((landMass) => ({ landMass, area: geoArea(landMass) }))
    .sort((a, b) => b.area - a.area)
    .map(({ landMass }) => landMass);
}

function getCoastline(landMass: Polygon): LonLat[] {
  return landMass.coordinates[0] as LonLat[];
}

function getDistanceKm(landMass: Polygon, lonLat: LonLat): number {
  const distances = getCoastline(landMass).map((vertex) => geoDistance(vertex, lonLat));
  return Math.min(...distances) * EARTH_RADIUS_KM;
}

export function findNearestLandMass(landMasses: Polygon[], lonLat: LonLat): Polygon {
  const distances = landMasses.map((landMass) => getDistanceKm(landMass, lonLat));
  return landMasses[distances.indexOf(Math.min(...distances))];
}

/** Returns the land mass nearest to `capital` and those linked to it by short sea crossings. */
export function selectMainTerritory(id: string, landMasses: Polygon[], capital: LonLat): Polygon[] {
  const maxGapKm = MAX_GAP_KM_OVERRIDES[id] ?? DEFAULT_MAX_GAP_KM;
  // Iterating a Set also visits the entries added meanwhile: a breadth-first search.
  const selected = new Set([findNearestLandMass(landMasses, capital)]);
  for (const current of selected) {
    landMasses
      .filter((other) => !selected.has(other))
      .filter((other) => getCoastline(other).some((end) => getDistanceKm(current, end) <= maxGapKm))
      .forEach((other) => selected.add(other));
  }
  return landMasses.filter((landMass) => selected.has(landMass));
}
