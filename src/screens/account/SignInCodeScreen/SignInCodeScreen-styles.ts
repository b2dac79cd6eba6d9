import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing, typography }) => ({
  codeInput: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
  countdown: { paddingVertical: spacing.md },
}));
