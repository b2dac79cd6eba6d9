import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  fill: { flex: 1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },

  sidePanelArea: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    right: spacing.sm,
    width: 320,
    pointerEvents: 'box-none',
  },
  sidePanel: {
    flexGrow: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sidePanelContent: { gap: spacing.md, padding: spacing.lg },
  detailsHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Aligns the icon, rather than its larger touch target, with the edge of the content.
  closeButton: { marginEnd: -spacing.md },

  listCard: { flex: 1, padding: 0, overflow: 'hidden' },
  listContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  rowDetails: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
