import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const TWO_COLUMN_MIN_WIDTH = 840;
const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 700;
const LARGE_TEXT_MIN_SCALE = 1.4;

interface ScreenLayout {
  isTablet: boolean;
  isTwoColumn: boolean;
  /** The window is narrow or short: shrink illustrations. */
  isCompact: boolean;
  /** The system text size is large: stack what normally shares a row. */
  isLargeText: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isTwoColumn: width >= TWO_COLUMN_MIN_WIDTH,
    isCompact: width < REGULAR_MIN_WIDTH || height < REGULAR_MIN_HEIGHT,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
