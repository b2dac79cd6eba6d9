import type { BoundingBox, Point } from '@/src/types/country';

import { containsPoint, intersectsBounds } from './bounds';
import { WORLD_SIZE } from './projection';
import { isInsideRing } from './rings';
import { countryShapes, otherLandShape, type ParsedRing } from './shapes';

/** A country with those of its rings that reach into one grid cell. */
interface Candidate {
  countryId: string | null;
  rings: ParsedRing[];
}

const CELL_SIZE = 500;
const COLUMN_COUNT = Math.ceil(WORLD_SIZE.width / CELL_SIZE);
const ROW_COUNT = Math.ceil(WORLD_SIZE.height / CELL_SIZE);

/** A grid index over the world map; a cell is filled by its first hit test. */
const candidatesByCell = new Array<Candidate[] | undefined>(COLUMN_COUNT * ROW_COUNT);

function findCandidates(column: number, row: number): Candidate[] {
  const [minX, minY] = [column * CELL_SIZE, row * CELL_SIZE];
  const cellBounds: BoundingBox = [minX, minY, minX + CELL_SIZE, minY + CELL_SIZE];
  return countryShapes
    .filter((shape) => intersectsBounds(shape.bounds, cellBounds))
    .map(({ countryId, getRings }) => ({
      countryId,
      rings: getRings().filter((ring) => intersectsBounds(ring.bounds, cellBounds)),
    }))
    .filter(({ rings }) => rings.length > 0);
}

function getCandidates(point: Point): Candidate[] {
  const column = Math.floor(point.x / CELL_SIZE);
  const row = Math.floor(point.y / CELL_SIZE);
  const isOnMap = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  if (!isOnMap) return [];
  return (candidatesByCell[row * COLUMN_COUNT + column] ??= findCandidates(column, row));
}

/** Even-odd rule: a point in an enclave is inside both the outer ring and its hole. */
function isInsideRings(rings: ParsedRing[], point: Point): boolean {
  const enclosingRings = rings.filter(
    (ring) => containsPoint(ring.bounds, point) && isInsideRing(ring.points, point),
  );
  return enclosingRings.length % 2 === 1;
}

/** Returns the id of the country at the world map `point`, or `null` on sea and other land. */
export function findCountryAtPoint(point: Point): string | null {
  return getCandidates(point).find(({ rings }) => isInsideRings(rings, point))?.countryId ?? null;
}

export function isOnOtherLand(point: Point): boolean {
  return isInsideRings(otherLandShape.getRings(), point);
}
