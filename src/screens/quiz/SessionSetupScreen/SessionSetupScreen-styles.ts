import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  switchCard: { paddingVertical: spacing.xs },
  rulesCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rulesText: { flex: 1 },
}));
