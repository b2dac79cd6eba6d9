import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  planProgress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  planProgressBar: { flexGrow: 1, minWidth: 80 },
  startButton: { marginTop: spacing.xs },
  modeGrid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.md,
  },
  modeCard: { flexGrow: 1, flexBasis: '40%', gap: 0 },
  fullWidthModeCard: { flexBasis: '100%' },
  modeTitle: { marginTop: spacing.sm },
  modeBadge: { position: 'absolute', top: spacing.lg, right: spacing.md },
}));
