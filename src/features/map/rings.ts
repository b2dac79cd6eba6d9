import type { Point } from '@/src/types/country';
import type { Ring } from '@/src/types/map';

/** Writes `rings`, which have integer coordinates, as an SVG path like `M10 20l3-4 5 6z`. */
export function formatPath(rings: readonly Ring[]): string {
  return rings.map(formatRing).join('');
}

function formatRing(ring: Ring): string {
  const offsets = ring.slice(1).map(({ x, y }, index) => {
    const previous = ring[index];
    return `${x - previous.x} ${y - previous.y}`;
  });
  return `M${ring[0].x} ${ring[0].y}l${offsets.join(' ')}z`.replaceAll(' -', '-');
}

/** Splits a path from `formatPath` into one path per ring. */
export function splitPath(path: string): string[] {
  return path.match(/M[^M]+/g) ?? [];
}

export function parseRing(ringPath: string): Ring {
  const offsets = ringPath.match(/-?\d+/g) ?? [];
  const ring: Ring = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < offsets.length; index += 2) {
    x += Number(offsets[index]);
    y += Number(offsets[index + 1]);
    ring.push({ x, y });
  }
  return ring;
}

/** Ray casting: a point is inside when a ray to its right crosses an odd number of edges. */
export function isInsideRing(ring: Ring, { x, y }: Point): boolean {
  const pointCount = ring.length;
  let isInside = false;
  let wasBelow = ring[pointCount - 1].y > y;
  for (let index = 0; index < pointCount; index += 1) {
    const isBelow = ring[index].y > y;
    if (isBelow === wasBelow) continue;
    wasBelow = isBelow;

    const start = ring[(index + pointCount - 1) % pointCount];
    const end = ring[index];
    const crossingX = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}
