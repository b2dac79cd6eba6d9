import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { countEarlierMonths, getActivityLevel, getCalendarMonth } from '../calendarMonth';

const JANUARY = new Date(2027, 0, 8);
const anyMonth = fc.date({
  min: new Date(2020, 0, 1),
  max: new Date(2040, 0, 1),
  noInvalidDate: true,
});

function listDays(activity: Record<string, number>, month: Date) {
  return getCalendarMonth(activity, month)
    .weeks.flat()
    .filter((day) => day !== null);
}

describe('getCalendarMonth', () => {
  test('puts every day in the column of its weekday', () => {
    fc.assert(
      fc.property(anyMonth, (month) => {
        for (const week of getCalendarMonth({}, month).weeks) {
          const weekdays = week.map((day, index) => (day ? parseISO(day.date).getDay() : index));
          expect(weekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
        }
      }),
    );
  });

  test.each([
    ['a leap February', new Date(2028, 1, 10), 29],
    ['the month in which daylight saving time starts', new Date(2027, 2, 1, 2, 30), 31],
    ['the month in which daylight saving time ends', new Date(2027, 10, 30, 23, 59), 30],
  ])('has each date of %s once', (_title, month, expectedCount) => {
    const dates = listDays({}, month).map((day) => Number(day.date.slice(-2)));

    expect(dates).toEqual(Array.from({ length: expectedCount }, (_, index) => index + 1));
  });

  test('adds no empty week to a February that starts on a Sunday', () => {
    expect(getCalendarMonth({}, new Date(2026, 1, 1)).weeks).toHaveLength(4);
  });

  test('gives a day the answer count of its date', () => {
    const days = listDays({ '2027-01-05': 24 }, JANUARY);

    expect(days[4]).toEqual({ date: '2027-01-05', dayOfMonth: 5, answerCount: 24 });
  });

  test('totals the days of that month only', () => {
    const activity = { '2026-12-31': 9, '2027-01-01': 20, '2027-01-31': 3, '2027-02-01': 7 };

    expect(getCalendarMonth(activity, JANUARY)).toMatchObject({
      activeDayCount: 2,
      answerCount: 23,
    });
  });
});

describe('countEarlierMonths', () => {
  test('counts calendar months back to the earliest date', () => {
    expect(countEarlierMonths({ '2027-01-02': 1, '2026-11-30': 1 }, JANUARY)).toBe(2);
  });

  test('returns 0 without activity', () => {
    expect(countEarlierMonths({}, JANUARY)).toBe(0);
  });

  test('returns 0 when all activity is in a later month', () => {
    expect(countEarlierMonths({ '2027-02-01': 1 }, JANUARY)).toBe(0);
  });
});

test.each([
  [0, 'none'],
  [1, 'belowGoal'],
  [19, 'belowGoal'],
  [20, 'goalReached'],
])('getActivityLevel rates %i of 20 answers as %s', (answerCount, expectedLevel) => {
  expect(getActivityLevel(answerCount, 20)).toBe(expectedLevel);
});
