import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import fc from 'fast-check';

import { formatLocalDate } from '@/src/features/calendar/localDate';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { createItem, createLearner, NOW } from '@/test/helpers/builders';

import { getForecast } from '../forecast';

const AFRICA_IDS = getAreaCountryIds({ type: 'continent', name: 'Africa' });
const EUROPE_IDS = getAreaCountryIds({ type: 'continent', name: 'Europe' });
const COMPLETED_USAGE = { date: formatLocalDate(NOW), coachingUsedToday: 1, remainingCount: 0 };

function forecastAfrica({ plan, ...options } = {}) {
  return getForecast(
    createLearner({
      plan: { targetCountryIds: AFRICA_IDS, dailyMinutes: 5, ...plan },
      unlockedSkills: ['countryToCapital'],
      ...options,
    }),
  );
}

const estimateDays = (options) => forecastAfrica(options).daysToMastery;
const createItems = (countryIds, options) => countryIds.map((id) => createItem(id, options));

function forecastTrip(daysLeft, items = []) {
  return forecastAfrica({
    plan: { departureDate: formatLocalDate(addDays(NOW, daysLeft)) },
    items,
  });
}

describe('getForecast without a departure date', () => {
  test('estimates fewer days with more dailyMinutes', () => {
    expect(estimateDays({ plan: { dailyMinutes: 10 } })).toBeLessThan(estimateDays());
  });

  test('estimates more days with a lower review accuracy', () => {
    const [accurateDays, inaccurateDays] = [20, 10].map((score) =>
      estimateDays({ reviewScores: { countryToCapital: { score, total: 20 } } }),
    );
    expect(inaccurateDays).toBeGreaterThan(accurateDays);
  });

  test('estimates more days when items outside the plan share the sessions', () => {
    expect(estimateDays({ items: createItems(EUROPE_IDS) })).toBeGreaterThan(estimateDays());
  });

  test("starts tomorrow once today's session is completed", () => {
    expect(estimateDays({ coachingUsage: COMPLETED_USAGE })).toBe(estimateDays() + 1);
  });

  test('ignores the items of locked skills', () => {
    const items = createItems(AFRICA_IDS, { skill: 'flag' });
    expect(estimateDays({ items })).toBe(estimateDays());
  });

  test('ignores the missed reviews of locked skills', () => {
    const reviewScores = { flag: { score: 0, total: 100 } };
    expect(estimateDays({ reviewScores })).toBe(estimateDays());
  });

  test('ends on the due date of the last placed item', () => {
    const [placedId, ...masteredIds] = AFRICA_IDS;
    const items = [
      createItem(placedId, { intervalDays: 6, daysAgo: 1 }),
      ...createItems(masteredIds, { intervalDays: 22, daysAgo: 0 }),
    ];
    expect(estimateDays({ items })).toBe(5);
  });

  test('reports a plan whose items are all mastered', () => {
    const items = createItems(AFRICA_IDS, { intervalDays: 7 });
    expect(forecastAfrica({ items })).toEqual({ type: 'mastered' });
  });

  test('gives no date when every review is missed', () => {
    const reviewScores = { countryToCapital: { score: 0, total: 200 } };
    expect(getForecast(createLearner({ reviewScores }))).toEqual({ type: 'outOfRange' });
  });
});

describe('getForecast with a departure date', () => {
  test('counts the calendar days left', () => {
    expect(forecastTrip(90)).toMatchObject({ type: 'countdown', daysLeft: 90 });
  });

  test('is on track when the plan ends the day before departure', () => {
    expect(forecastTrip(estimateDays() + 1)).toMatchObject({ verdict: 'onTrack', dailyMinutes: 5 });
  });

  test('suggests the smallest sufficient dailyMinutes when the plan ends later', () => {
    expect(forecastTrip(estimateDays())).toMatchObject({
      verdict: 'needsMoreMinutes',
      dailyMinutes: 10,
    });
  });

  test('reports that no dailyMinutes option is sufficient', () => {
    expect(forecastTrip(3).verdict).toBe('tooSoon');
  });

  test('is ready when the plan is mastered', () => {
    expect(forecastTrip(1, createItems(AFRICA_IDS, { intervalDays: 8 })).verdict).toBe('ready');
  });

  test('reports the departure day', () => {
    expect(forecastTrip(0)).toEqual({ type: 'departureDay' });
  });

  test('ignores a departure date in the past', () => {
    expect(forecastTrip(-1)).toEqual(forecastAfrica());
  });
});

describe('for any items of a plan with one unseen topic', () => {
  const itemLists = fc
    .array(
      fc.record({
        intervalDays: fc.oneof(fc.nat(8), fc.nat(365)),
        daysAgo: fc.nat(400),
      }),
      { maxLength: AFRICA_IDS.length - 1, size: 'max' },
    )
    .map((schedules) => schedules.map((options, index) => createItem(AFRICA_IDS[index], options)));

  test("the estimate is at least the scheduler's 1 + 3 days", () => {
    fc.assert(
      fc.property(itemLists, (items) => {
        expect(estimateDays({ items })).toBeGreaterThanOrEqual(4);
      }),
    );
  });

  test('the estimate does not depend on the time of day', () => {
    fc.assert(
      fc.property(itemLists, fc.nat(23), (items, hours) => {
        expect(estimateDays({ items, now: setHours(NOW, hours) })).toBe(estimateDays({ items }));
      }),
    );
  });
});
