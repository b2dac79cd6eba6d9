import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/src/theme/defineStyles';
import type { ColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';
import { TRANSITION_DURATION_MS } from '@/src/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not shown. */
  label: string;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'indicator',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius }) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
