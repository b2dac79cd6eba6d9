import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  // Cards that share a row on a tablet end at the same height.
  columnCard: { flexGrow: 1 },
  cardBody: { flexGrow: 1, justifyContent: 'space-around' },
  cardAction: { marginTop: 'auto' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowFill: { flex: 1 },
  fullWidth: { width: '100%' },
  introduction: { flexGrow: 1, paddingBottom: spacing.xs },
  flagPair: { flexDirection: 'row', gap: spacing.xs },

  barRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  continentButton: { minHeight: size.touchTarget, gap: spacing.xs },
  masteryBar: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },

  achievementGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  achievement: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  achievementProgress: { alignItems: 'center', gap: spacing.xs, marginTop: 'auto' },
  achievementBar: { width: size.touchTarget, height: 6 },

  monthHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  calendar: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  day: {
    minHeight: 34,
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: size.border,
  },
}));
