import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  fill: { flex: 1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },

  mapRow: { flex: 1, flexDirection: 'row', gap: spacing.md },
  sidePanel: { width: 320 },
  details: { gap: spacing.md },
  detailsHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },

  rowDetails: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
