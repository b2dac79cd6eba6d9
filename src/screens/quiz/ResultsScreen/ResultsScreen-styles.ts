import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  content: { gap: spacing.md },
  centered: { marginVertical: 'auto' },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  missedList: { flexGrow: 1 },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
}));
