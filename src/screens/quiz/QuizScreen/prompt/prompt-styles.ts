import { defineStyles } from '@/src/theme/defineStyles';

export const useStyles = defineStyles(({ spacing }) => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  shortCard: { padding: spacing.sm },
  map: { flexGrow: 1 },
  flag: { alignSelf: 'center', marginBottom: spacing.xs },
  fill: { flex: 1 },
  teachingCard: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    padding: spacing.md,
  },
  stackedTeachingCard: { flexDirection: 'column' },
  teachingFacts: { flex: 1.2, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  mapCaption: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
}));
