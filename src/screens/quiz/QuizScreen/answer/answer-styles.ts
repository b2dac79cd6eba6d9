import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  choiceList: { flexGrow: 1, gap: spacing.md },
  compactChoiceList: { gap: spacing.sm },
  choice: {
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  compactChoice: { minHeight: size.touchTarget, paddingHorizontal: spacing.md, paddingVertical: 0 },
  tabletChoice: { minHeight: 76, paddingHorizontal: spacing.xl },
  neutral: { borderColor: colors.border, backgroundColor: colors.surface },
  correct: { borderColor: colors.outline, backgroundColor: colors.primary },
  wrong: { borderColor: colors.outline, backgroundColor: colors.error },
  // Always present, so that the text does not wrap differently once the icon appears.
  resultIcon: { width: 22 },
  fill: { flex: 1, minWidth: 0 },
  inputRow: { flexDirection: 'row', gap: spacing.sm },
}));
