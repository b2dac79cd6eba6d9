import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getMarkers } from '@/src/features/map/anchors';
import { containsPoint } from '@/src/features/map/bounds';
import { getVisibleBounds } from '@/src/features/map/camera';
import { getDetailLayer, getLayerTransform, WORLD_LAYER } from '@/src/features/map/layers';
import { defineStyles } from '@/src/theme/defineStyles';
import type { Camera, MapFills, Size } from '@/src/types/map';

import { LandLayer } from './LandLayer';
import { MapMarker } from './MapMarker';

interface MovingLayersProps {
  camera: SharedValue<Camera>;
  settledCamera: Camera;
  viewport: Size;
  fills: MapFills;
  emphasizedIds: readonly string[];
}

/**
 * react-native-svg redraws on the CPU, so a gesture only transforms a view that holds two drawings:
 * the coarse world, and over it the area around `settledCamera`, which is sharp at rest.
 *
 * The detail layer is positioned inside the world layer by a plain style. A new drawing and its
 * position then arrive in one commit, whereas an animated style would follow a frame later.
 */
export function MovingLayers({
  camera,
  settledCamera,
  viewport,
  fills,
  emphasizedIds,
}: MovingLayersProps): ReactElement {
  const styles = useStyles();
  const detailLayer = useMemo(
    () => getDetailLayer(settledCamera, viewport, PixelRatio.get()),
    [settledCamera, viewport],
  );
  const detailBounds = getVisibleBounds(detailLayer.camera, detailLayer.size);
  const markers = getMarkers(settledCamera.unitsPerPoint).filter((anchor) =>
    containsPoint(detailBounds, anchor),
  );
  const worldStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(WORLD_LAYER, { camera: camera.get(), size: viewport }),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[styles.layer, WORLD_LAYER.size, worldStyle]}>
        <LandLayer testID="map-world-land" fills={fills} {...WORLD_LAYER} />
        <View
          style={[
            styles.layer,
            detailLayer.size,
            { transform: getLayerTransform(detailLayer, WORLD_LAYER) },
          ]}
        >
          <LandLayer fills={fills} outlinedIds={emphasizedIds} {...detailLayer} />
        </View>
      </Animated.View>
      {markers.map((anchor) => (
        <MapMarker
          key={`${anchor.x} ${anchor.y}`}
          anchor={anchor}
          fill={fills[anchor.countryId]}
          isEmphasized={emphasizedIds.includes(anchor.countryId)}
          camera={camera}
          viewport={viewport}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { pointerEvents: 'none' },
  // A view's center depends on its pixel-rounded size, an error that the transforms would magnify.
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    backgroundColor: colors.mapOcean,
  },
}));
