import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '@/src/theme/theme';

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textHeading,
      border: colors.border,
      notification: colors.error,
    },
  };
}
