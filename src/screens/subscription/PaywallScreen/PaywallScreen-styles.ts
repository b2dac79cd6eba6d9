import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ size, spacing }) => ({
  columns: { marginVertical: 'auto' },
  introduction: { alignItems: 'center', gap: spacing.xs },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconRowText: { flex: 1 },
  // About as tall as two options, so the layout barely moves when the prices arrive.
  placeholder: { minHeight: 124, alignItems: 'center', justifyContent: 'center' },
  actions: { marginTop: 'auto', gap: spacing.md },
  legalLinks: { flexDirection: 'row', justifyContent: 'center' },
  link: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  linkText: { textDecorationLine: 'underline' },
}));
