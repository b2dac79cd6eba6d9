import { neighbors } from 'topojson-client';

import type { Atlas } from './sources';

/** Borders too short for the 1:50m shapes: at Kazungula, and around Ceuta and Melilla. */
const SHORT_BORDERS = [
  ['BWA', 'ZMB'],
  ['ESP', 'MAR'],
];

/** Returns the sorted ids of the shapes that share a land border with each shape of `atlas`. */
export function getNeighborIds(atlas: Atlas): Record<string, string[]> {
  const ids = [...atlas.shapes.keys()];
  const neighborIndexes = neighbors([...atlas.shapes.values()]);
  return Object.fromEntries(
    ids.map((id, index) => {
      const adjacentIds = [
        ...neighborIndexes[index].map((neighborIndex) => ids[neighborIndex]),
        ...SHORT_BORDERS.filter((border) => border.includes(id)).flat(),
      ];
      return [id, adjacentIds.filter((otherId) => otherId !== id).sort()];
    }),
  );
}
