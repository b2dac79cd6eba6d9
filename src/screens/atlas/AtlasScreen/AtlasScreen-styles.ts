import { defineStyles } from '@/src/theme/defineStyles';
import { DISABLED_OPACITY } from '@/src/theme/tokens';

export const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.xl },
  body: { flex: 1 },
  listColumn: { flex: 1, minWidth: 280, gap: spacing.xs },
  entryColumn: { flex: 1.85, gap: spacing.md },
  entry: { flex: 1 },
  entryContent: { gap: spacing.md },
  listContent: { flexGrow: 1, padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.card - spacing.xs,
    borderWidth: size.border,
    borderColor: colors.surface,
  },
  selectedRow: { borderColor: colors.indicator, backgroundColor: colors.background },
  rowText: { flex: 1 },
  lockedFlag: { opacity: DISABLED_OPACITY },
}));
