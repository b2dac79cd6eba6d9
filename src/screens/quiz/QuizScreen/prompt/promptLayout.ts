import type { QuestionFormat } from '@/src/types/quiz';

interface PromptLayout {
  /** The same for every question of a session, so that the choices stay in one position. */
  minHeight: number;
  /** The height of a flag that is the question. */
  flagHeight: number;
  /** The height of a flag above a country's name. */
  smallFlagHeight: number;
  /** A longer subject takes smaller type. */
  maxTitleLength: number;
}

const COMPACT_LAYOUT: PromptLayout = {
  minHeight: 144,
  flagHeight: 86,
  smallFlagHeight: 42,
  maxTitleLength: 13,
};
const PHONE_LAYOUT: PromptLayout = {
  minHeight: 200,
  flagHeight: 130,
  smallFlagHeight: 70,
  maxTitleLength: 16,
};
const TABLET_LAYOUT: PromptLayout = {
  minHeight: 380,
  flagHeight: 160,
  smallFlagHeight: 120,
  maxTitleLength: 40,
};

export function getPromptLayout(
  format: QuestionFormat,
  { isCompact, isTablet }: { isCompact: boolean; isTablet: boolean },
): PromptLayout {
  // A typed question shares the window with the keyboard.
  if (isTablet) return format === 'typed' ? PHONE_LAYOUT : TABLET_LAYOUT;
  return isCompact ? COMPACT_LAYOUT : PHONE_LAYOUT;
}
