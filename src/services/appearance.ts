/** The part of React Native's Appearance that the app uses; that is the production implementation. */
export interface Appearance {
  /** Overrides the color scheme of native UI, such as pickers. `unspecified` follows the system. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
}
