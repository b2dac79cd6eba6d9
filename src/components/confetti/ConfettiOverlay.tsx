import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { createSeededRandom } from '@/src/features/random/random';
import { useTheme } from '@/src/theme/ThemeProvider';

const DURATION_MS = 2_400;
const COLORS = ['primary', 'accent', 'error'] as const;

const random = createSeededRandom('confetti');
const PARTICLES = Array.from({ length: 36 }, (_, index) => ({
  color: COLORS[index % COLORS.length],
  leftRatio: random(),
  // In window heights: each particle starts above the window and ends below it.
  startY: -0.05 - random() * 0.7,
  endY: 1.05 + random() * 0.7,
  driftX: (random() - 0.5) * 160,
  rotationDegrees: (random() - 0.5) * 1_800,
}));

/** Falls once over its parent. Under Reduce Motion, Reanimated skips to the end, so nothing shows. */
export function ConfettiOverlay(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  progress: SharedValue<number>;
}

function Particle({ particle, progress }: ParticleProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { color, leftRatio, startY, endY, driftX, rotationDegrees } = particle;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: leftRatio * width + driftX * progress.get() },
      { translateY: (startY + (endY - startY) * progress.get()) * height },
      { rotate: `${rotationDegrees * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.particle, { backgroundColor: colors[color] }, motionStyle]} />
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
