import { countDaysSince, formatLocalDate } from '@/src/features/calendar/localDate';
import type { Streak } from '@/src/types/progress';

/** Time zones span 26 hours, so traveling west moves the local date back by at most two days. */
const MAX_DAYS_AHEAD = 2;

/** Returns the streak after a session is completed at `now`. */
export function updateStreak(streak: Streak, now: Date): Streak {
  const { bestStreak, lastActiveDate } = streak;
  const today = formatLocalDate(now);
  const currentStreak = getCurrentStreak(streak, now);
  if (currentStreak > 0 && lastActiveDate !== null && lastActiveDate >= today) {
    return { currentStreak, bestStreak, lastActiveDate };
  }
  return {
    currentStreak: currentStreak + 1,
    bestStreak: Math.max(bestStreak, currentStreak + 1),
    lastActiveDate: today,
  };
}

/** Returns the streak length to show: 0 if it was last extended before yesterday. */
export function getCurrentStreak({ currentStreak, lastActiveDate }: Streak, now: Date): number {
  if (lastActiveDate === null) return 0;
  const elapsedDays = countDaysSince(lastActiveDate, now);
  return elapsedDays >= -MAX_DAYS_AHEAD && elapsedDays <= 1 ? currentStreak : 0;
}
