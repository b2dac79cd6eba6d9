import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import type { Size } from '@/src/types/map';

interface MapSurfaceProps {
  /** Makes the whole map one image for screen readers. */
  label?: string;
  /** Without it, the map fills its parent. */
  aspectRatio?: number;
  children: (viewport: Size) => ReactNode;
}

/** The clipped ocean background of every map. It renders `children` once its size is known. */
export function MapSurface({ label, aspectRatio, children }: MapSurfaceProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size | null>(null);
  const sizeStyle: StyleProp<ViewStyle> = aspectRatio ? { aspectRatio } : { flex: 1 };

  function updateViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== viewport?.width || height !== viewport?.height;
    // A hidden screen reports an empty layout; the map keeps its camera for the return.
    if (hasChanged && width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View
      testID="map-surface"
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      onLayout={updateViewport}
      style={[styles.surface, sizeStyle]}
    >
      <View style={styles.content}>{viewport && children(viewport)}</View>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius }) => ({
  surface: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapOcean,
  },
  // Out of the layout flow, so that content drawn for the previous size cannot affect the next one.
  content: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
