import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { TRANSITION_DURATION_MS } from '@/src/theme/tokens';

import { MascotBody } from './MascotBody';
import { MascotFace, type MascotMood } from './MascotFace';

const ASPECT_RATIO = 224 / 150;

/** The peak of each mood's movement: a jump as a fraction of the height, and a tilt. */
const REACTIONS: Record<MascotMood, { jumpRatio: number; tiltDegrees: number }> = {
  idle: { jumpRatio: 0, tiltDegrees: 0 },
  happy: { jumpRatio: 0.14, tiltDegrees: -3 },
  surprised: { jumpRatio: 0, tiltDegrees: -9 },
};

interface MascotProps {
  width: number;
  mood?: MascotMood;
}

export function Mascot({ width, mood = 'idle' }: MascotProps): ReactElement {
  const height = width / ASPECT_RATIO;
  const { jumpRatio, tiltDegrees } = REACTIONS[mood];
  const reactionProgress = useSharedValue(0);

  useEffect(() => {
    if (mood !== 'idle') {
      // Reanimated skips these animations when Reduce Motion is on.
      const timing = { duration: TRANSITION_DURATION_MS };
      reactionProgress.set(withSequence(withTiming(1, timing), withTiming(0, timing)));
    }
  }, [mood, reactionProgress]);

  const reactionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -reactionProgress.get() * jumpRatio * height },
      { rotate: `${reactionProgress.get() * tiltDegrees}deg` },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[{ width, height }, reactionStyle]}>
      <Svg width={width} height={height} viewBox="0 24 224 150">
        <G strokeLinecap="round" strokeLinejoin="round">
          <MascotBody />
          <MascotFace mood={mood} />
        </G>
      </Svg>
    </Animated.View>
  );
}
