import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { useTheme } from '@/src/theme/ThemeProvider';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A `TextInput` with the theme's font, colors and keyboard appearance. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.textHeading}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing, typography }) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textHeading,
    // No `lineHeight`: on iOS it moves the text of a single-line input off center.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // iOS recycles inputs, and an unset value keeps the spacing of a previous code field.
    letterSpacing: 0,
  },
}));
