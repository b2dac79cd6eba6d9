import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ typography }) => ({
  codeInput: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: 2,
  },
}));
