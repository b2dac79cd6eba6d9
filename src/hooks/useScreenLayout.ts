import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const TWO_COLUMN_MIN_WIDTHS = { portrait: 840, landscape: 640 };
const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 770;
/** At the default text size. */
const SHORT_MAX_HEIGHT = 640;
const LARGE_TEXT_MIN_SCALE = 1.4;

interface ScreenLayout {
  isTablet: boolean;
  isTwoColumn: boolean;
  /** A small or short phone window: shrink illustrations. */
  isCompact: boolean;
  /** Few lines of text fit a phone's height: drop illustrations and vertical padding. */
  isShort: boolean;
  /** The system text size is large: stack what normally shares a row. */
  isLargeText: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isShort = !isTablet && height / fontScale <= SHORT_MAX_HEIGHT;
  const isSmall = !isTablet && (width < REGULAR_MIN_WIDTH || height < REGULAR_MIN_HEIGHT);

  return {
    isTablet,
    isTwoColumn: width >= TWO_COLUMN_MIN_WIDTHS[width > height ? 'landscape' : 'portrait'],
    isCompact: isSmall || isShort,
    isShort,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
