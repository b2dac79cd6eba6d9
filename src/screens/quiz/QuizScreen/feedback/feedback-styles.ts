import { defineStyles } from '@/src/theme/defineStyles';

/** A title, two lines of text and the buttons. */
export const FEEDBACK_MIN_HEIGHT = 138;

export const useStyles = defineStyles(({ spacing }) => ({
  sheet: { minHeight: FEEDBACK_MIN_HEIGHT, justifyContent: 'space-between', gap: spacing.md },
  twoColumnSheet: { flexDirection: 'row', gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: spacing.md },
  continueButton: { flexGrow: 1 },
  fill: { flex: 1 },
  strip: { minHeight: 60 },
}));
