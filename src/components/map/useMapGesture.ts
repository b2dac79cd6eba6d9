import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panCamera, toWorldPoint, zoomCamera } from '@/src/features/map/camera';
import type { MapTap } from '@/src/features/map/taps';
import type { Point } from '@/src/types/country';
import type { Size } from '@/src/types/map';

import type { MapCameraState } from './useMapCamera';

/** A touch that moves farther, in screen points, is a pan. */
const MAX_TAP_DISTANCE = 10;

/** In screen points per second. */
const MIN_FLING_SPEED = 150;
const FLING_DURATION_MS = 600;

/** A cubic ease-out starts at three times its mean speed; this matches the release velocity. */
const FLING_TRAVEL_SECONDS = FLING_DURATION_MS / 1000 / 3;

/** Pan, pinch and tap. The callbacks are worklets, and only a tap or coming to rest reaches React. */
export function useMapGesture(
  { camera, settleCamera, moveCamera }: MapCameraState,
  viewport: Size,
  onTap: (tap: MapTap) => void,
): ComposedGesture {
  const activeGestureCount = useSharedValue(0);

  function startGesture(): void {
    'worklet';
    cancelAnimation(camera);
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endGesture(velocity: Point): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;

    if (Math.hypot(velocity.x, velocity.y) < MIN_FLING_SPEED) {
      scheduleOnRN(settleCamera, camera.get());
    } else {
      const offset = { x: velocity.x * FLING_TRAVEL_SECONDS, y: velocity.y * FLING_TRAVEL_SECONDS };
      moveCamera(panCamera(camera.get(), offset, viewport), FLING_DURATION_MS);
    }
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => endGesture({ x: velocityX, y: velocityY }));

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => endGesture({ x: 0, y: 0 }));

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // Two fingers that lift before a pinch activates are not an answer.
      if (numberOfTouches > 1) stateManager.fail();
    })
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      const point = toWorldPoint({ x, y }, camera.get(), viewport);
      scheduleOnRN(onTap, { point, unitsPerPoint: camera.get().unitsPerPoint });
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
