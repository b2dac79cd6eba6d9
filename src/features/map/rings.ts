import type { Point } from '@/src/types/country';
import type { Ring } from '@/src/types/map';

export interface Edge {
  start: Point;
  end: Point;
  minY: number;
  maxY: number;
}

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

export function getEdges(ring: Ring): Edge[] {
  return ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return { start, end, minY: Math.min(start.y, end.y), maxY: Math.max(start.y, end.y) };
  });
}

function getCrossingX({ start, end }: Edge, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/** Ray casting: a point is enclosed when a ray to its right crosses an odd number of `edges`. */
export function isEnclosedByEdges(edges: readonly Edge[], { x, y }: Point): boolean {
  const crossedEdges = edges.filter(
    (edge) => y >= edge.minY && y < edge.maxY && x < getCrossingX(edge, y),
  );
  return crossedEdges.length % 2 === 1;
}

/** A point in an enclave is outside, because both the outer ring and its hole enclose it. */
export function isInsideRings(rings: readonly Ring[], point: Point): boolean {
  return isEnclosedByEdges(rings.flatMap(getEdges), point);
}
