import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
}));
