import { set } from 'date-fns/set';

export const DEFAULT_REMINDER_TIME = '19:00';

/** Returns the moment at the local time `timeOfDay` (`HH:mm`) on the local date of `date`. */
export function setTimeOfDay(date: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns the local time of `date` as `HH:mm`. */
export function formatTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
