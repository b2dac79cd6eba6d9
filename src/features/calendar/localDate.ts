import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the number of calendar days from `localDate` to `now`; negative for a future date. */
export function countDaysSince(localDate: string, now: Date): number {
  return differenceInCalendarDays(now, parseISO(localDate));
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
