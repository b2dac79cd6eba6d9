import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
  introduction: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
}));
