import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { defineStyles } from '@/src/theme/defineStyles';

interface CardProps extends ViewProps {
  /** Text on an `accent` card needs the `textOnFill` color. */
  tone?: 'surface' | 'accent';
  /** Makes the whole card one button. */
  onPress?: () => void;
  ref?: Ref<View>;
}

export function Card({ tone = 'surface', onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
}));
