import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  centeredRow: { alignItems: 'center' },
  tabletColumn: { paddingTop: 4 * spacing.xxl },
  column: { flex: 1 },
  introduction: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
}));
