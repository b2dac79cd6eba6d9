import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  message: { alignSelf: 'stretch' },
}));
