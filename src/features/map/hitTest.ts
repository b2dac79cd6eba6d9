import type { BoundingBox, Point } from '@/src/types/country';

import { intersectsBounds } from './bounds';
import { WORLD_SIZE } from './projection';
import { getEdges, isEnclosedByEdges, type Edge } from './rings';
import { landShapes, type Shape } from './shapes';

/** A shape, reduced to the edges that a ray from inside one grid cell can cross. */
interface Candidate {
  countryId: Shape['countryId'];
  edges: Edge[];
}

const CELL_SIZE = 200;
const COLUMN_COUNT = Math.ceil(WORLD_SIZE.width / CELL_SIZE);
const ROW_COUNT = Math.ceil(WORLD_SIZE.height / CELL_SIZE);

/** A grid index over the world map; a cell is filled by its first hit test. */
const candidatesByCell = new Array<Candidate[] | undefined>(COLUMN_COUNT * ROW_COUNT);

function findCandidates(column: number, row: number): Candidate[] {
  const [minX, minY] = [column * CELL_SIZE, row * CELL_SIZE];
  const cellBounds: BoundingBox = [minX, minY, minX + CELL_SIZE, minY + CELL_SIZE];
  return landShapes
    .filter((shape) => intersectsBounds(shape.bounds, cellBounds))
    .map(({ countryId, getRings }) => ({
      countryId,
      edges: getRings()
        .filter((ring) => intersectsBounds(ring.bounds, cellBounds))
        .flatMap((ring) => getEdges(ring.points))
        .filter((edge) => edge.maxY >= minY && edge.minY <= minY + CELL_SIZE),
    }))
    .filter(({ edges }) => edges.length > 0);
}

function findShapeAtPoint(point: Point): Candidate | undefined {
  const column = Math.floor(point.x / CELL_SIZE);
  const row = Math.floor(point.y / CELL_SIZE);
  const isOnMap = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  if (!isOnMap) return undefined;

  const cellIndex = row * COLUMN_COUNT + column;
  candidatesByCell[cellIndex] ??= findCandidates(column, row);
  return candidatesByCell[cellIndex].find(({ edges }) => isEnclosedByEdges(edges, point));
}

/** Returns the id of the country at the world map `point`, or `null` on sea and other land. */
export function findCountryAtPoint(point: Point): string | null {
  return findShapeAtPoint(point)?.countryId ?? null;
}

/** Whether `point` is on land that belongs to none of the countries. */
export function isOnOtherLand(point: Point): boolean {
  return findShapeAtPoint(point)?.countryId === null;
}
