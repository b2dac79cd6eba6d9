import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampCamera } from '@/src/features/map/camera';
import { getFrameCamera } from '@/src/features/map/framing';
import type { Camera, Size } from '@/src/types/map';

export interface MapCameraState {
  /** Changes on every frame of a gesture or animation, without a React render. */
  camera: SharedValue<Camera>;
  /** Where `camera` last came to rest; the detail layer is drawn for it. */
  settledCamera: Camera;
  /** Shows the opening frame. */
  frameCamera: Camera;
  /** Reports that `camera` has come to rest. */
  settleCamera: (camera: Camera) => void;
  /** Animates to `destination` and settles there. A worklet, callable from either thread. */
  moveCamera: (destination: Camera, durationMs?: number) => void;
}

const MOVE_DURATION_MS = 350;

export function useMapCamera(frame: string, viewport: Size): MapCameraState {
  const frameCamera = useMemo(() => getFrameCamera(frame, viewport), [frame, viewport]);
  const camera = useSharedValue(frameCamera);
  const [movedCamera, settleCamera] = useState<Camera | null>(null);
  // After a resize, a map that was moved keeps its center and zoom; any other fits its frame again.
  const settledCamera = useMemo(
    () => (movedCamera ? clampCamera(movedCamera, viewport) : frameCamera),
    [movedCamera, frameCamera, viewport],
  );

  const applyResize = useEffectEvent(() => camera.set(settledCamera));
  useEffect(() => applyResize(), [viewport]);

  const moveCamera = useCallback(
    (destination: Camera, durationMs?: number) => {
      'worklet';
      const clamped = clampCamera(destination, viewport);
      const timing = { duration: durationMs ?? MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
      camera.set(
        withTiming(clamped, timing, (isFinished) => {
          if (isFinished) scheduleOnRN(settleCamera, clamped);
        }),
      );
    },
    [camera, viewport],
  );

  return { camera, settledCamera, frameCamera, settleCamera, moveCamera };
}
