import { defineStyles } from '@/src/theme/defineStyles';

import { FEEDBACK_MIN_HEIGHT } from './feedback/feedback-styles';

export const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  remainingSeconds: { minWidth: 40 },
  penalty: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
  mapBody: { flex: 1, gap: spacing.sm },
  mapRow: { flexDirection: 'row' },
  sidePrompt: { width: '32%', justifyContent: 'center' },
  typedBody: { width: '100%', maxWidth: size.oneColumnWidth, alignSelf: 'center', gap: spacing.md },
  // Keeps choices out from under Continue, where a double tap would answer the next question.
  buttonSpacer: { height: size.control },
  // Reserves the height of the feedback, so that the map keeps its size after an answer.
  skipFooter: { minHeight: FEEDBACK_MIN_HEIGHT },
  // Reserves no height. At the start edge, the button is out from under Continue.
  compactSkipFooter: { alignItems: 'flex-start', marginStart: -spacing.lg },
  twoColumnSkipFooter: { minHeight: size.control, alignItems: 'center' },
}));
