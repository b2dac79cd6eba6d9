import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CountryAnchor } from '@/src/features/map/anchors';
import { clamp, toScreenPoint } from '@/src/features/map/camera';
import { defineStyles } from '@/src/theme/defineStyles';
import type { Camera, Size } from '@/src/types/map';

interface MapMarkerProps {
  anchor: CountryAnchor;
  fill: string | undefined;
  isEmphasized: boolean;
  camera: SharedValue<Camera>;
  viewport: Size;
}

const DIAMETER = 9;
const EMPHASIZED_DIAMETER = 14;

/** Farther out than any continent's frame, markers shrink so that they do not hide Europe. */
const FULL_SIZE_UNITS_PER_POINT = 26;
const MIN_SCALE = 0.5;

/** A dot for a country that is too small to see. It keeps its size during a pinch. */
export const MapMarker = memo(function MapMarker({
  anchor,
  fill,
  isEmphasized,
  camera,
  viewport,
}: MapMarkerProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(anchor, camera.get(), viewport);
    const minScale = isEmphasized ? 1 : MIN_SCALE;
    const scale = clamp(FULL_SIZE_UNITS_PER_POINT / camera.get().unitsPerPoint, minScale, 1);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      testID={`map-marker-${anchor.countryId}`}
      style={[
        styles.marker,
        isEmphasized && styles.emphasized,
        fill !== undefined && { backgroundColor: fill },
        positionStyle,
      ]}
    />
  );
});

const useStyles = defineStyles(({ colors, radius }) => ({
  marker: {
    position: 'absolute',
    top: -DIAMETER / 2,
    left: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textBody,
    backgroundColor: colors.mapLand,
  },
  emphasized: {
    zIndex: 1,
    top: -EMPHASIZED_DIAMETER / 2,
    left: -EMPHASIZED_DIAMETER / 2,
    width: EMPHASIZED_DIAMETER,
    height: EMPHASIZED_DIAMETER,
    borderWidth: 2,
    borderColor: colors.textHeading,
  },
}));
