const light = {
  background: '#f2f4f6',
  surface: '#ffffff',
  /** Toasts and map labels, with `textOnInverse`. */
  inverseSurface: '#00214d',
  border: '#dfe4ea',
  /** The edge of a card; visible only in high contrast. */
  outline: 'transparent',
  /** Progress bars and the border of a selected or focused control. */
  indicator: '#00ebc7',
  scrim: '#00153499',
  primary: '#00ebc7',
  error: '#ff5470',
  accent: '#fde24f',
  switchTrack: '#8494aa',
  switchThumb: '#ffffff',
  textHeading: '#00214d',
  textBody: '#1b2d45',
  textMuted: '#55657c',
  textSuccess: '#007565',
  textError: '#c2183c',
  /** Text on `primary`, `error` and `accent`. */
  textOnFill: '#00214d',
  textOnInverse: '#ffffff',
  mapOcean: '#d3eafc',
  mapLand: '#fffdf5',
  /** Land that belongs to none of the quiz's countries. */
  mapMutedLand: '#e1e6ec',
  mapBorder: '#7d90a8',
  masteryStarted: '#b5f5e6',
  masteryLearning: '#2fd3b5',
  masteryMastered: '#007565',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;
export type TextColorToken = Extract<ColorToken, `text${string}`>;

const dark: Palette = {
  background: '#001534',
  surface: '#1b2d45',
  inverseSurface: '#ffffff',
  border: '#31476a',
  outline: 'transparent',
  indicator: '#00caac',
  scrim: '#000000b3',
  primary: '#00caac',
  error: '#ff5470',
  accent: '#ebd247',
  switchTrack: '#6b82a6',
  switchThumb: '#ffffff',
  textHeading: '#ffffff',
  textBody: '#d5e1f2',
  textMuted: '#b7c9e4',
  textSuccess: '#7dffe6',
  textError: '#ff7f98',
  textOnFill: '#00214d',
  textOnInverse: '#00214d',
  mapOcean: '#0a2447',
  mapLand: '#2c4262',
  mapMutedLand: '#182f50',
  mapBorder: '#8298b8',
  masteryStarted: '#1d6f74',
  masteryLearning: '#00a892',
  masteryMastered: '#7dffe6',
};

const lightHighContrast: Palette = {
  ...light,
  border: '#7d90a8',
  outline: '#00214d',
  indicator: '#00382f',
  error: '#ff8fa3',
  textHeading: '#000a1a',
  textBody: '#000a1a',
  textMuted: '#1b2d45',
  textSuccess: '#004d42',
  textError: '#8f0022',
  textOnFill: '#000a1a',
  mapOcean: '#a9d4f7',
  mapBorder: '#00214d',
};

const darkHighContrast: Palette = {
  ...dark,
  background: '#000000',
  surface: '#0b1a30',
  border: '#6b82a6',
  outline: '#d5e1f2',
  indicator: '#7dffe6',
  primary: '#00ebc7',
  error: '#ff8fa3',
  accent: '#fde24f',
  textBody: '#ffffff',
  textMuted: '#e6eefa',
  textError: '#ffb3c2',
  textOnFill: '#000a1a',
  mapOcean: '#001534',
  mapBorder: '#e6eefa',
};

export const palettes = { light, dark, lightHighContrast, darkHighContrast };

/** The mascot is artwork, so it keeps its colors in every palette. */
export const mascotColors = {
  outline: '#00214d',
  skin: '#00ebc7',
  ocean: '#6ec3f7',
  land: '#fde24f',
  white: '#ffffff',
  cheek: '#ff9fb0',
  mouth: '#ff5470',
};
