import { useEffect, useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getFocusCamera } from '@/src/features/map/framing';
import { findTappedCountry, type MapTap } from '@/src/features/map/taps';
import type { Camera, MapFills, Size } from '@/src/types/map';

import { CONTROLS_WIDTH, MapControls } from './MapControls';
import { MapLabels, type CountryLabel } from './MapLabels';
import { MapSurface } from './MapSurface';
import { MovingLayers } from './MovingLayers';
import { useMapCamera } from './useMapCamera';
import { useMapGesture } from './useMapGesture';

export interface WorldMapHandle {
  moveCamera: (destination: Camera) => void;
}

interface WorldMapProps {
  /** The opening view: `WORLD_FRAME`, a continent or a region. */
  frame: string;
  /** Read by screen readers; not shown. */
  label: string;
  /** A new object redraws the map, so memoize it. */
  fills?: MapFills;
  /** These countries are also outlined. */
  labels?: readonly CountryLabel[];
  /** The camera moves to show these countries whenever they change. */
  focusIds?: readonly string[];
  /** Receives `null` for a tap on no country. */
  onCountryPress?: (countryId: string | null) => void;
  /** For a caller with tap rules of its own. */
  onTap?: (tap: MapTap) => void;
  ref?: Ref<WorldMapHandle>;
}

const NO_FILLS: MapFills = {};
const NO_LABELS: CountryLabel[] = [];

/** The pannable, zoomable map. It fills its parent. */
export function WorldMap(props: WorldMapProps): ReactElement {
  return (
    <MapSurface>
      {(viewport) => <MapViewport key={props.frame} viewport={viewport} {...props} />}
    </MapSurface>
  );
}

function MapViewport({
  frame,
  label,
  fills = NO_FILLS,
  labels = NO_LABELS,
  focusIds = [],
  onCountryPress,
  onTap,
  ref,
  viewport,
}: WorldMapProps & { viewport: Size }): ReactElement {
  const cameraState = useMapCamera(frame, viewport);
  const { camera, settledCamera, moveCamera } = cameraState;
  const gesture = useMapGesture(cameraState, viewport, (tap) => {
    onTap?.(tap);
    onCountryPress?.(findTappedCountry(tap));
  });
  const labeledIds = useMemo(() => labels.map(({ countryId }) => countryId), [labels]);

  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  // Compared by value, so that a parent's render does not pull back a map that was moved since.
  const focusKey = focusIds.join();
  useEffect(() => {
    if (focusKey) moveCamera(getFocusCamera(focusKey.split(','), viewport));
  }, [focusKey, moveCamera, viewport]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <MovingLayers
            camera={camera}
            settledCamera={settledCamera}
            viewport={viewport}
            fills={fills}
            emphasizedIds={labeledIds}
          />
          <MapLabels
            labels={labels}
            camera={camera}
            viewport={viewport}
            leftInset={CONTROLS_WIDTH}
          />
        </View>
      </GestureDetector>
      <MapControls cameraState={cameraState} viewport={viewport} />
    </>
  );
}
