import { addDays } from 'date-fns/addDays';

import { countDaysSince } from '@/src/features/calendar/localDate';
import type { Streak } from '@/src/types/progress';

import { setTimeOfDay } from './timeOfDay';

// A repeating trigger cannot skip a date, so each date has its own notification. They run out for
// a learner who has not opened the app for this many days.
const SCHEDULED_DATE_COUNT = 14;

interface PlannedReminder {
  triggerAt: Date;
  /** The streak that ends unless the learner practices on that date, or 0. */
  streakAtRisk: number;
}

/** Returns one future reminder for each upcoming date on which the learner has not practiced. */
export function planReminders(
  reminderTime: string | null,
  { currentStreak, lastActiveDate }: Streak,
  now: Date,
): PlannedReminder[] {
  if (reminderTime === null) return [];

  const countInactiveDays = (date: Date): number =>
    lastActiveDate === null ? Infinity : countDaysSince(lastActiveDate, date);

  return Array.from({ length: SCHEDULED_DATE_COUNT }, (_, dayOffset) => addDays(now, dayOffset))
    .map((date) => setTimeOfDay(date, reminderTime))
    .filter((triggerAt) => triggerAt > now && countInactiveDays(triggerAt) !== 0)
    .map((triggerAt) => ({
      triggerAt,
      streakAtRisk: countInactiveDays(triggerAt) === 1 ? currentStreak : 0,
    }));
}
