import { defineStyles } from '@/src/theme/defineStyles';

/** A title, two lines of text and the buttons. */
export const FEEDBACK_MIN_HEIGHT = 138;

export const useStyles = defineStyles(({ spacing }) => ({
  sheet: { flexShrink: 1, gap: spacing.sm },
  tallSheet: { minHeight: FEEDBACK_MIN_HEIGHT, gap: spacing.md },
  twoColumnSheet: { flexDirection: 'row', gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sideActions: { minWidth: '40%' },
  continueButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
  strip: { minHeight: 60 },
}));
