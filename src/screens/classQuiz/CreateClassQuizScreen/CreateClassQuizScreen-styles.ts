import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  notice: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  noticeText: { flex: 1 },
}));
