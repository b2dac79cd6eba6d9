import type { Arc } from 'topojson-specification';

import { EARTH_RADIUS_KM } from './landMasses';
import type { Atlas } from './sources';

/** Includes both ends, which coincide on an island: it stays at least a quadrilateral. */
const MIN_ARC_POINT_COUNT = 5;

function simplifyArc(arc: Arc, toleranceKm: number): Arc {
  const weights = arc.map(([, , weight]) => weight).sort((a, b) => b - a);
  const minWeight = Math.min(
    (toleranceKm / EARTH_RADIUS_KM) ** 2,
    weights[MIN_ARC_POINT_COUNT - 1] ?? 0,
  );
  return arc.filter(([, , weight]) => weight >= minWeight);
}

/**
 * Visvalingam simplification with a tolerance per shape. A shared border takes the smaller
 * tolerance of its two sides, so neighbors never overlap or leave a gap.
 */
export function simplifyAtlas(atlas: Atlas, getToleranceKm: (id: string) => number): Atlas {
  const arcTolerances = atlas.topology.arcs.map(() => Infinity);
  for (const [id, shape] of atlas.shapes) {
    const toleranceKm = getToleranceKm(id);
    for (const reference of shape.arcs.flat(2)) {
      // TopoJSON refers to a reversed arc by the ones' complement of its index.
      const arcIndex = reference < 0 ? ~reference : reference;
      arcTolerances[arcIndex] = Math.min(arcTolerances[arcIndex], toleranceKm);
    }
  }
  const arcs = atlas.topology.arcs.map((arc, index) => simplifyArc(arc, arcTolerances[index]));
  return { ...atlas, topology: { ...atlas.topology, arcs } };
}
