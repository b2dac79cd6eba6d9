import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  card: { paddingTop: spacing.xs },
  text: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
