import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: size.oneColumnWidth + 2 * spacing.xl,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  wideColumn: { maxWidth: size.wideColumnWidth + 2 * spacing.xl },
  twoColumns: { maxWidth: size.twoColumnWidth + 2 * spacing.xl },
  fullWidthColumn: { maxWidth: '100%' },
  header: { paddingVertical: spacing.sm },
  shortHeader: { paddingVertical: spacing.xs },
  content: { flexGrow: 1, paddingBottom: spacing.md },
  fixedContent: { flexShrink: 1, flexBasis: 0 },
  sheet: {
    maxHeight: '50%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  footer: { flexShrink: 1, paddingVertical: spacing.md },
  shortFooter: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
