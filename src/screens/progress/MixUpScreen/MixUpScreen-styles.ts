import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ size, spacing }) => ({
  cardRow: { flexDirection: 'row', gap: spacing.md },
  stackedCards: { gap: spacing.md },
  // Full width when stacked; in a row both cards shrink to half.
  card: {
    width: '100%',
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    borderWidth: size.border,
  },
  flag: { alignItems: 'center' },
  map: { flexGrow: 1, minHeight: 240 },
}));
