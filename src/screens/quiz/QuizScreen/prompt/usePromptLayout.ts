import { useWindowDimensions } from 'react-native';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { QuestionFormat } from '@/src/types/quiz';

interface PromptLayout {
  /** Leaves room for four choices and the feedback sheet. */
  minHeight: number;
  /** The height of a flag that is the question, and the least height of a map that is. */
  imageHeight: number;
  /** The height of a flag above a country's name. */
  smallFlagHeight: number;
}

const SHORT_LAYOUT: PromptLayout = { minHeight: 128, imageHeight: 84, smallFlagHeight: 32 };
const COMPACT_LAYOUT: PromptLayout = { minHeight: 180, imageHeight: 120, smallFlagHeight: 56 };
const PHONE_LAYOUT: PromptLayout = { minHeight: 200, imageHeight: 130, smallFlagHeight: 70 };
const TABLET_IMAGE_HEIGHTS = { imageHeight: 180, smallFlagHeight: 120 };
const TABLET_HEIGHT_RATIOS = { oneColumn: 0.35, twoColumns: 0.66 };
const TABLET_MAX_HEIGHT = 560;

export function usePromptLayout(format: QuestionFormat): PromptLayout {
  const { height } = useWindowDimensions();
  const { isCompact, isShort, isTablet, isTwoColumn } = useScreenLayout();
  const hasKeyboard = format === 'typed';

  if (isShort) return hasKeyboard ? { ...SHORT_LAYOUT, minHeight: 0 } : SHORT_LAYOUT;
  if (isCompact) return COMPACT_LAYOUT;
  if (!isTablet || hasKeyboard) return PHONE_LAYOUT;
  const heightRatio = TABLET_HEIGHT_RATIOS[isTwoColumn ? 'twoColumns' : 'oneColumn'];
  return {
    ...TABLET_IMAGE_HEIGHTS,
    minHeight: Math.min(height * heightRatio, TABLET_MAX_HEIGHT),
  };
}
