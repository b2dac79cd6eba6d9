import { getCurrentStreak, updateStreak } from '../streak';

const createStreak = (lastActiveDate) => ({ currentStreak: 4, bestStreak: 4, lastActiveDate });

// Tests run in America/New_York, where daylight saving changes on 2027-03-14 and 2027-11-07.
describe('updateStreak', () => {
  test.each([
    ['at midnight', '2027-01-07', new Date(2027, 0, 8, 0, 0)],
    ['just before the next midnight', '2027-01-07', new Date(2027, 0, 8, 23, 59)],
    ['after a 23-hour day', '2027-03-14', new Date(2027, 2, 15, 0, 10)],
    ['at the end of a 25-hour day', '2027-11-06', new Date(2027, 10, 7, 23, 50)],
    ['into a new year', '2026-12-31', new Date(2027, 0, 1, 9)],
  ])('continues %s', (_title, lastActiveDate, now) => {
    expect(updateStreak(createStreak(lastActiveDate), now)).toMatchObject({
      currentStreak: 5,
      bestStreak: 5,
    });
  });

  test.each([
    ['on the same date', '2027-01-08'],
    ['one day after a flight west', '2027-01-09'],
    ['two days after a flight west', '2027-01-10'],
  ])('changes nothing %s', (_title, lastActiveDate) => {
    const streak = createStreak(lastActiveDate);
    expect(updateStreak(streak, new Date(2027, 0, 8, 23, 59))).toEqual(streak);
  });

  test.each([
    ['a missed 23-hour day', '2027-03-13'],
    ['a lastActiveDate three days ahead', '2027-03-18'],
  ])('resets to 1 and keeps bestStreak after %s', (_title, lastActiveDate) => {
    expect(updateStreak(createStreak(lastActiveDate), new Date(2027, 2, 15, 0, 10))).toEqual({
      currentStreak: 1,
      bestStreak: 4,
      lastActiveDate: '2027-03-15',
    });
  });

  test('starts at 1', () => {
    const streak = { currentStreak: 0, bestStreak: 0, lastActiveDate: null };
    expect(updateStreak(streak, new Date(2027, 0, 8)).currentStreak).toBe(1);
  });
});

test.each([
  [4, '2027-01-07'],
  [0, '2027-01-06'],
])(
  'getCurrentStreak returns %i on 2027-01-08 for lastActiveDate %s',
  (expected, lastActiveDate) => {
    expect(getCurrentStreak(createStreak(lastActiveDate), new Date(2027, 0, 8))).toBe(expected);
  },
);
