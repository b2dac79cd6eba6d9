import fc from 'fast-check';

import { formatLocalDate } from '@/src/features/calendar/localDate';

import { planReminders } from '../schedule';
import { formatTimeOfDay } from '../timeOfDay';

const NOW = new Date(2027, 0, 8, 9);

function createStreak(lastActiveDate: string | null = null) {
  return { currentStreak: 4, bestStreak: 4, lastActiveDate };
}

test('a plan without a reminder time has no reminders', () => {
  expect(planReminders(null, createStreak(), NOW)).toEqual([]);
});

test('reminders cover the next 14 dates', () => {
  const expectedDates = Array.from(
    { length: 14 },
    (_, index) => new Date(2027, 0, 8 + index, 19, 30),
  );

  expect(planReminders('19:30', createStreak(), NOW).map(({ triggerAt }) => triggerAt)).toEqual(
    expectedDates,
  );
});

test('today is skipped once its reminder time is reached', () => {
  expect(planReminders('09:00', createStreak(), NOW)[0].triggerAt).toEqual(new Date(2027, 0, 9, 9));
});

test('today is skipped once the learner has practiced', () => {
  expect(planReminders('19:00', createStreak('2027-01-08'), NOW)[0].triggerAt).toEqual(
    new Date(2027, 0, 9, 19),
  );
});

test('only the date after lastActiveDate has a streak at risk', () => {
  const reminders = planReminders('19:00', createStreak('2027-01-07'), NOW);

  expect(reminders.filter(({ streakAtRisk }) => streakAtRisk > 0)).toEqual([
    { triggerAt: new Date(2027, 0, 8, 19), streakAtRisk: 4 },
  ]);
});

test('the local time stays the same across a daylight saving change', () => {
  const reminders = planReminders('08:05', createStreak(), new Date(2027, 2, 10));

  expect(new Set(reminders.map(({ triggerAt }) => formatTimeOfDay(triggerAt)))).toEqual(
    new Set(['08:05']),
  );
});

test('any schedule has at most one reminder per local date', () => {
  const anyDate = fc.date({ min: new Date(2026, 0), max: new Date(2030, 0), noInvalidDate: true });

  fc.assert(
    fc.property(anyDate, anyDate.map(formatTimeOfDay), (now, time) => {
      const dates = planReminders(time, createStreak(), now).map(({ triggerAt }) =>
        formatLocalDate(triggerAt),
      );

      expect([...new Set(dates)]).toEqual(dates);
    }),
  );
});
