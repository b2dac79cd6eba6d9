import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { getMainAnchor } from '@/src/features/map/anchors';
import { getLabelLayout } from '@/src/features/map/labelLayout';
import { defineStyles } from '@/src/theme/defineStyles';
import type { Camera, Size } from '@/src/types/map';

export interface CountryLabel {
  countryId: string;
  icon?: IconName;
}

interface LabelContext {
  camera: DerivedValue<Camera>;
  viewport: Size;
  /** Width of the area at the left edge that labels avoid. */
  leftInset?: number;
}

interface MapLabelsProps extends LabelContext {
  labels: readonly CountryLabel[];
}

interface MapLabelProps extends LabelContext, CountryLabel {
  isAbove: boolean;
}

const POINTER_SIZE = 10;
const MAX_WIDTH_RATIO = 0.96;
const MAX_FONT_SCALE = 1.3;

/** Names countries. The northernmost label is above its country and the rest below theirs. */
export function MapLabels({ labels, ...context }: MapLabelsProps): ReactElement {
  const styles = useStyles();
  const minY = Math.min(...labels.map(({ countryId }) => getMainAnchor(countryId).y));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {labels.map((label) => (
        <MapLabel
          key={label.countryId}
          isAbove={getMainAnchor(label.countryId).y === minY}
          {...label}
          {...context}
        />
      ))}
    </View>
  );
}

function MapLabel({
  countryId,
  icon,
  isAbove,
  camera,
  viewport,
  leftInset = 0,
}: MapLabelProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const label = { anchor: getMainAnchor(countryId), size, isAbove, leftInset };
  const maxWidth = (viewport.width - leftInset) * MAX_WIDTH_RATIO;
  const visibility = size.width === 0 && styles.unmeasured;

  const pointerStyle = useAnimatedStyle(() => {
    const { pointer } = getLabelLayout(label, camera.get(), viewport);
    return {
      transform: [{ translateX: pointer.x }, { translateY: pointer.y }, { rotate: '45deg' }],
    };
  });
  const pillStyle = useAnimatedStyle(() => {
    const { origin } = getLabelLayout(label, camera.get(), viewport);
    return { transform: [{ translateX: origin.x }, { translateY: origin.y }] };
  });

  return (
    <>
      <Animated.View style={[styles.pointer, visibility, pointerStyle]} />
      <Animated.View
        testID="map-label"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        style={[styles.pill, { maxWidth }, visibility, pillStyle]}
      >
        {icon && <Icon name={icon} size={15} color="textOnInverse" />}
        <AppText
          variant="captionStrong"
          color="textOnInverse"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {getCountry(countryId).name}
        </AppText>
      </Animated.View>
    </>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  overlay: { pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  pointer: {
    position: 'absolute',
    top: -POINTER_SIZE / 2,
    left: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    backgroundColor: colors.inverseSurface,
  },
  pill: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
  name: { flexShrink: 1 },
}));
