import type { Point } from '@/src/types/country';

import { containsPoint, intersectsBounds } from './bounds';
import { WORLD_SIZE } from './projection';
import { isInsideRing } from './rings';
import { countryShapes, otherLandShape, type Shape } from './shapes';

const CELL_SIZE = 500;
const COLUMN_COUNT = Math.ceil(WORLD_SIZE.width / CELL_SIZE);
const ROW_COUNT = Math.ceil(WORLD_SIZE.height / CELL_SIZE);

/** A grid index of the countries' bounding boxes; a cell is filled by its first hit test. */
const shapesByCell: (Shape[] | undefined)[] = new Array(COLUMN_COUNT * ROW_COUNT);

function getCandidateShapes(point: Point): Shape[] {
  const column = Math.floor(point.x / CELL_SIZE);
  const row = Math.floor(point.y / CELL_SIZE);
  const isOnMap = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  if (!isOnMap) return [];

  const minX = column * CELL_SIZE;
  const minY = row * CELL_SIZE;
  return (shapesByCell[row * COLUMN_COUNT + column] ??= countryShapes.filter(({ bounds }) =>
    intersectsBounds(bounds, [minX, minY, minX + CELL_SIZE, minY + CELL_SIZE]),
  ));
}

/** Even-odd rule: a point in an enclave is inside both the outer ring and its hole. */
function isInsideShape(shape: Shape, point: Point): boolean {
  if (!containsPoint(shape.bounds, point)) return false;
  const enclosingRings = shape
    .getRings()
    .filter((ring) => containsPoint(ring.bounds, point) && isInsideRing(ring.points, point));
  return enclosingRings.length % 2 === 1;
}

/** Returns the id of the country at the world map `point`, or `null` on sea and other land. */
export function findCountryAtPoint(point: Point): string | null {
  return getCandidateShapes(point).find((shape) => isInsideShape(shape, point))?.countryId ?? null;
}

export function isOnOtherLand(point: Point): boolean {
  return isInsideShape(otherLandShape, point);
}
