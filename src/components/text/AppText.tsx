import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { TextColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { TextVariant } from '@/src/theme/tokens';

const VARIANT_COLORS: Record<TextVariant, TextColorToken> = {
  title: 'textHeading',
  heading: 'textHeading',
  cardTitle: 'textHeading',
  body: 'textBody',
  bodyStrong: 'textHeading',
  caption: 'textMuted',
  captionStrong: 'textHeading',
  label: 'textMuted',
  button: 'textHeading',
};

// As in the platforms' own type scales, text that is already large or uppercase grows less.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.2,
  heading: 1.4,
  cardTitle: 1.8,
  button: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = VARIANT_COLORS[variant],
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  // iOS does not shrink `lineHeight`, so text in a slightly shorter frame would drop to 4 points.
  const fittingStyle = textProps.adjustsFontSizeToFit && { lineHeight: undefined };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, fittingStyle, style]}
      {...textProps}
    />
  );
}
