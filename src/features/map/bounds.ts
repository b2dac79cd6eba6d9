import type { BoundingBox, Point } from '@/src/types/country';
import type { Size } from '@/src/types/map';

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getBounds(points: readonly Point[]): BoundingBox {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return [minX, minY, maxX, maxY];
}

export function createBounds(center: Point, { width, height }: Size): BoundingBox {
  return [center.x - width / 2, center.y - height / 2, center.x + width / 2, center.y + height / 2];
}

export function mergeBounds(boxes: readonly BoundingBox[]): BoundingBox {
  return getBounds(
    boxes.flatMap(([minX, minY, maxX, maxY]) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );
}

export function getCenter([minX, minY, maxX, maxY]: BoundingBox): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getSize([minX, minY, maxX, maxY]: BoundingBox): Size {
  return { width: maxX - minX, height: maxY - minY };
}

export function expandBounds([minX, minY, maxX, maxY]: BoundingBox, margin: number): BoundingBox {
  return [minX - margin, minY - margin, maxX + margin, maxY + margin];
}

export function containsPoint(bounds: BoundingBox, { x, y }: Point): boolean {
  return x >= bounds[0] && y >= bounds[1] && x <= bounds[2] && y <= bounds[3];
}

export function intersectsBounds(a: BoundingBox, b: BoundingBox): boolean {
  return a[0] <= b[2] && a[1] <= b[3] && a[2] >= b[0] && a[3] >= b[1];
}

export function formatViewBox([minX, minY, maxX, maxY]: BoundingBox): string {
  return `${minX} ${minY} ${maxX - minX} ${maxY - minY}`;
}
