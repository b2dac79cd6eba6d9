// Gesture callbacks run the worklets on the UI thread, so each is defined above its callers.
import type { BoundingBox, Point } from '@/src/types/country';
import type { Camera, Size } from '@/src/types/map';

import { createBounds, getCenter, getSize } from './bounds';
import { WORLD_SIZE } from './projection';

/** About 1 km per screen point, which puts the Lesser Antilles 80 points or more apart. */
export const MIN_UNITS_PER_POINT = 0.5;

/** How far the map's edge can be dragged into the viewport, to clear the zoom buttons. */
const EDGE_MARGIN_POINTS = 64;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function toScreenPoint(point: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.unitsPerPoint + viewport.width / 2,
    y: (point.y - camera.y) / camera.unitsPerPoint + viewport.height / 2,
  };
}

export function toWorldPoint(point: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  return {
    x: camera.x + (point.x - viewport.width / 2) * camera.unitsPerPoint,
    y: camera.y + (point.y - viewport.height / 2) * camera.unitsPerPoint,
  };
}

/** Returns the `unitsPerPoint` at which the whole world fits `viewport`. */
export function getMaxUnitsPerPoint(viewport: Size): number {
  'worklet';
  return Math.max(WORLD_SIZE.width / viewport.width, WORLD_SIZE.height / viewport.height);
}

function clampZoom(unitsPerPoint: number, viewport: Size): number {
  'worklet';
  return clamp(unitsPerPoint, MIN_UNITS_PER_POINT, getMaxUnitsPerPoint(viewport));
}

/** Returns the nearest camera that is within the zoom limits and keeps the world in view. */
export function clampCamera(camera: Camera, viewport: Size): Camera {
  'worklet';
  const unitsPerPoint = clampZoom(camera.unitsPerPoint, viewport);
  const clampAxis = (center: number, viewportLength: number, worldLength: number): number => {
    const minCenter = (viewportLength / 2 - EDGE_MARGIN_POINTS) * unitsPerPoint;
    const inset = Math.min(minCenter, worldLength / 2);
    return clamp(center, inset, worldLength - inset);
  };
  return {
    x: clampAxis(camera.x, viewport.width, WORLD_SIZE.width),
    y: clampAxis(camera.y, viewport.height, WORLD_SIZE.height),
    unitsPerPoint,
  };
}

/** Moves the map by `offset` screen points. */
export function panCamera(camera: Camera, offset: Point, viewport: Size): Camera {
  'worklet';
  const { x, y, unitsPerPoint } = camera;
  return clampCamera(
    { x: x - offset.x * unitsPerPoint, y: y - offset.y * unitsPerPoint, unitsPerPoint },
    viewport,
  );
}

/** Magnifies the map by `factor`, keeping the location under the screen point `focus` fixed. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, viewport: Size): Camera {
  'worklet';
  const unitsPerPoint = clampZoom(camera.unitsPerPoint / factor, viewport);
  const change = camera.unitsPerPoint - unitsPerPoint;
  return clampCamera(
    {
      x: camera.x + (focus.x - viewport.width / 2) * change,
      y: camera.y + (focus.y - viewport.height / 2) * change,
      unitsPerPoint,
    },
    viewport,
  );
}

/** Returns the closest camera that shows `bounds` with `padding` screen points around it. */
export function fitCamera(bounds: BoundingBox, viewport: Size, padding = 0): Camera {
  const { width, height } = getSize(bounds);
  const getInnerLength = (length: number): number => Math.max(length - 2 * padding, length / 4);
  const unitsPerPoint = Math.max(
    width / getInnerLength(viewport.width),
    height / getInnerLength(viewport.height),
  );
  return clampCamera({ ...getCenter(bounds), unitsPerPoint }, viewport);
}

export function getVisibleBounds(camera: Camera, viewport: Size): BoundingBox {
  return createBounds(camera, {
    width: viewport.width * camera.unitsPerPoint,
    height: viewport.height * camera.unitsPerPoint,
  });
}
