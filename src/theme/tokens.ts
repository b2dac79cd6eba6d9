import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { sm: 6, control: 14, card: 20, pill: 999 };

export const size = {
  touchTarget: 48,
  control: 52,
  border: 2,
  oneColumnWidth: 500,
  wideColumnWidth: 720,
  twoColumnWidth: 1100,
};

export const TRANSITION_DURATION_MS = 220;

export const DISABLED_OPACITY = 0.45;

// Each weight is a separate family: Android ignores `fontWeight` for fonts loaded at run time.
export const fontFamily = {
  semiBold: 'Nunito_600SemiBold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
};

const uppercase = { textTransform: 'uppercase', letterSpacing: 0.5 } as const;

export const typography = {
  title: { fontFamily: fontFamily.black, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: fontFamily.black, fontSize: 24, lineHeight: 30 },
  cardTitle: { fontFamily: fontFamily.extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.extraBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.extraBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.black, fontSize: 13, lineHeight: 18, ...uppercase },
  button: { fontFamily: fontFamily.black, fontSize: 16, lineHeight: 22, ...uppercase },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
