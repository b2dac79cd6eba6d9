import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatLocalDate } from '@/src/features/calendar/localDate';
import type { Progress } from '@/src/types/progress';

export type ActivityLevel = 'none' | 'belowGoal' | 'goalReached';

export interface CalendarDay {
  /** Local date as `YYYY-MM-DD`. */
  date: string;
  dayOfMonth: number;
  answerCount: number;
}

export interface CalendarMonth {
  /** Each week runs from Sunday to Saturday; `null` stands for a day of another month. */
  weeks: (CalendarDay | null)[][];
  activeDayCount: number;
  answerCount: number;
}

/** Lays out the calendar month that contains `month`. */
export function getCalendarMonth(activity: Progress['activity'], month: Date): CalendarMonth {
  const days = Array.from({ length: getDaysInMonth(month) }, (_, index): CalendarDay => {
    const date = formatLocalDate(setDate(month, index + 1));
    return { date, dayOfMonth: index + 1, answerCount: activity[date] ?? 0 };
  });
  return {
    weeks: splitIntoWeeks(days, startOfMonth(month).getDay()),
    activeDayCount: days.filter((day) => day.answerCount > 0).length,
    answerCount: days.reduce((sum, day) => sum + day.answerCount, 0),
  };
}

/** Returns how many calendar months before `now` the earliest activity lies; at least 0. */
export function countEarlierMonths(activity: Progress['activity'], now: Date): number {
  const [earliestDate] = [...Object.keys(activity), formatLocalDate(now)].sort();
  return differenceInCalendarMonths(now, parseISO(earliestDate));
}

export function getActivityLevel(answerCount: number, goalAnswerCount: number): ActivityLevel {
  if (answerCount === 0) return 'none';
  return answerCount < goalAnswerCount ? 'belowGoal' : 'goalReached';
}

function splitIntoWeeks(days: CalendarDay[], firstWeekday: number): CalendarMonth['weeks'] {
  const weekCount = Math.ceil((firstWeekday + days.length) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: daysInWeek },
      (_, weekday) => days[weekIndex * daysInWeek + weekday - firstWeekday] ?? null,
    ),
  );
}
