import fc from 'fast-check';

import { CONTINENTS } from '@/src/types/country';
import { DAILY_MINUTES, GOALS } from '@/src/types/plan';

import { createPlanDraft, createPlanOptions, hasPlanChanges, type PlanDraft } from '../planDraft';

const TRIP_DRAFT: PlanDraft = {
  goal: 'trip',
  continent: null,
  tripCountryIds: ['PER', 'BOL'],
  departureDate: '2027-06-01',
  dailyMinutes: 10,
};
const TRIP_PLAN = createPlanOptions(TRIP_DRAFT, '19:00');

test('any plan round-trips through a draft', () => {
  const anyDraft = fc.record({
    goal: fc.constantFrom(...GOALS),
    continent: fc.constantFrom(...CONTINENTS),
    tripCountryIds: fc.shuffledSubarray(['JPN', 'PER', 'RUS', 'TUR'], { minLength: 1 }),
    departureDate: fc.constantFrom(null, '2027-06-01'),
    dailyMinutes: fc.constantFrom(...DAILY_MINUTES),
  });

  fc.assert(
    fc.property(anyDraft, (draft) => {
      const plan = createPlanOptions(draft, null);

      expect(createPlanOptions(createPlanDraft(plan), null)).toEqual(plan);
    }),
  );
});

test('a plan that is not a trip has no departure date', () => {
  expect(createPlanOptions({ ...TRIP_DRAFT, goal: 'all' }, null).departureDate).toBeNull();
});

test.each<Partial<PlanDraft>>([
  { goal: 'all' },
  { tripCountryIds: ['PER'] },
  { departureDate: null },
  { dailyMinutes: 5 },
])('hasPlanChanges detects %j', (changes) => {
  expect(hasPlanChanges({ ...TRIP_DRAFT, ...changes }, TRIP_PLAN)).toBe(true);
});

test.each<Partial<PlanDraft>>([{ tripCountryIds: ['BOL', 'PER'] }, { continent: 'Asia' }])(
  'hasPlanChanges ignores %j, which saves the same plan',
  (changes) => {
    expect(hasPlanChanges({ ...TRIP_DRAFT, ...changes }, TRIP_PLAN)).toBe(false);
  },
);
