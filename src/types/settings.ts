export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  theme: ThemePreference;
  highContrast: boolean;
  hapticsEnabled: boolean;
  diagnosticsEnabled: boolean;
}
