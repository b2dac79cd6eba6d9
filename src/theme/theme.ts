import { type Palette, palettes } from './palettes';
import { radius, size, spacing, typography } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  spacing: typeof spacing;
  radius: typeof radius;
  size: typeof size;
  typography: typeof typography;
}

const tokens = { spacing, radius, size, typography };

const light: Theme = { ...tokens, isDark: false, colors: palettes.light };
const dark: Theme = { ...tokens, isDark: true, colors: palettes.dark };
const lightHighContrast: Theme = { ...light, colors: palettes.lightHighContrast };
const darkHighContrast: Theme = { ...dark, colors: palettes.darkHighContrast };

/** Returns the same object for the same options, so a theme can be used as a cache key. */
export function getTheme(options: { isDark: boolean; highContrast: boolean }): Theme {
  if (options.highContrast) {
    return options.isDark ? darkHighContrast : lightHighContrast;
  }
  return options.isDark ? dark : light;
}
