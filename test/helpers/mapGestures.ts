import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMainAnchor } from '@/src/features/map/anchors';
import { containsPoint } from '@/src/features/map/bounds';
import { toScreenPoint } from '@/src/features/map/camera';
import { isInsideRings, parseRing, splitPath } from '@/src/features/map/rings';
import type { Point } from '@/src/types/country';
import type { Camera } from '@/src/types/map';

/** The map of a question on a 360 × 640 screen. */
export const MAP_VIEWPORT = { width: 320, height: 326 };

const VIEWPORT_CENTER = { x: MAP_VIEWPORT.width / 2, y: MAP_VIEWPORT.height / 2 };

/** Jest computes no layout, and a map draws nothing until it has one. */
export async function layOutMap(viewport = MAP_VIEWPORT) {
  for (const surface of await screen.findAllByTestId('map-surface')) {
    fireEvent(surface, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...viewport } } });
  }
  await act(async () => {});
}

/** Reads the camera from the `viewBox` of the drawn map. */
export function getDrawnCamera(): Camera {
  const { minX, minY, vbWidth, vbHeight, bbWidth } = screen.getByTestId('map-land').props;
  return { x: minX + vbWidth / 2, y: minY + vbHeight / 2, unitsPerPoint: vbWidth / bbWidth };
}

/** Returns the color in which the map draws the anchor of `countryId`. */
export function getDrawnFill(countryId: string): string | undefined {
  const anchor = getMainAnchor(countryId);
  const coversAnchor = (path: string) => isInsideRings(splitPath(path).map(parseRing), anchor);
  return screen
    .getByTestId('map-land')
    .findAll(({ props }) => typeof props.fill === 'string' && coversAnchor(props.d ?? ''))[0]?.props
    .fill;
}

export function getScreenPoint(countryId: string): Point {
  return toScreenPoint(getMainAnchor(countryId), getDrawnCamera(), MAP_VIEWPORT);
}

async function fireMapGesture(testId: string, events: Record<string, number>[]) {
  await layOutMap();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Drags the map by `offset` screen points and releases it at `velocity` points per second. */
export async function panMap(offset: Point, velocity: Point = { x: 0, y: 0 }) {
  await fireMapGesture('map-pan', [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: offset.x / 2, translationY: offset.y / 2 },
    { state: State.ACTIVE, translationX: offset.x, translationY: offset.y },
    { state: State.END, velocityX: velocity.x, velocityY: velocity.y },
  ]);
}

/** Magnifies the map by `factor` around the screen point `focus`. */
export async function pinchMap(factor: number, focus: Point = VIEWPORT_CENTER) {
  const focalPoint = { focalX: focus.x, focalY: focus.y };
  await fireMapGesture('map-pinch', [
    { state: State.BEGAN, scale: 1, ...focalPoint },
    { state: State.ACTIVE, scale: 1, ...focalPoint },
    { state: State.ACTIVE, scale: Math.sqrt(factor), ...focalPoint },
    { state: State.ACTIVE, scale: factor, ...focalPoint },
    { state: State.END, scale: factor, ...focalPoint },
  ]);
}

export async function tapMap({ x, y }: Point) {
  await fireMapGesture('map-tap', [{ x, y }]);
}

/** Taps the anchor of `countryId`, after panning to it if it is out of view. */
export async function tapCountry(countryId: string) {
  await layOutMap();
  const point = getScreenPoint(countryId);
  if (!containsPoint([0, 0, MAP_VIEWPORT.width, MAP_VIEWPORT.height], point)) {
    await panMap({ x: VIEWPORT_CENTER.x - point.x, y: VIEWPORT_CENTER.y - point.y });
  }
  await tapMap(getScreenPoint(countryId));
}
