import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  table: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 5 },
  value: { flex: 3, minWidth: 64, textAlign: 'right' },
}));
