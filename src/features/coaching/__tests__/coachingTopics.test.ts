import fc from 'fast-check';

import { getCountry } from '@/src/data/countries';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { requestReview } from '@/src/features/review/scheduler';
import { CAPITAL_SKILLS, getItemId } from '@/src/features/review/topics';
import { SKILLS } from '@/src/types/review';
import { createItem, createLearner, NOW } from '@/test/helpers/builders';

import { selectCoachingTopics } from '../coachingTopics';

const WORLD_IDS = getAreaCountryIds({ type: 'world' });
const EUROPE_IDS = getAreaCountryIds({ type: 'continent', name: 'Europe' });
const AFRICA_IDS = getAreaCountryIds({ type: 'continent', name: 'Africa' });

function selectCountryIds(options) {
  const defaults = { plan: { targetCountryIds: EUROPE_IDS }, unlockedSkills: ['countryToCapital'] };
  return selectCoachingTopics(createLearner({ ...defaults, ...options })).map(
    (topic) => topic.countryId,
  );
}

const countAfricanIds = (countryIds) => countryIds.filter((id) => AFRICA_IDS.includes(id)).length;

describe('selectCoachingTopics', () => {
  test('orders due items: requested first, then most overdue relative to the interval', () => {
    const items = [
      createItem('ESP', { intervalDays: 22, daysAgo: 32 }),
      createItem('PRT', { intervalDays: 1, daysAgo: 3 }),
      requestReview(createItem('MLT', { intervalDays: 8, daysAgo: 0 }), NOW),
    ];
    expect(selectCountryIds({ items }).slice(0, 3)).toEqual(['MLT', 'PRT', 'ESP']);
  });

  test('introduces countries region by region, most populous first', () => {
    const plan = { targetCountryIds: ['BEL', 'BTN', 'DEU', 'IND'] };
    expect(selectCountryIds({ plan }).slice(0, 4)).toEqual(['IND', 'BTN', 'DEU', 'BEL']);
  });

  test('fills with the least recently answered items once nothing is due or unseen', () => {
    const items = EUROPE_IDS.map((id, index) =>
      createItem(id, { intervalDays: 200 - 2 * index, daysAgo: 50 - index }),
    );
    expect(selectCountryIds({ items })).toEqual(EUROPE_IDS.slice(0, 20));
  });

  test('gives due items outside the plan a quarter of the session', () => {
    const items = AFRICA_IDS.map((id) => createItem(id));
    expect(countAfricanIds(selectCountryIds({ items }))).toBe(5);
  });

  test('does not limit requested items outside the plan', () => {
    const items = AFRICA_IDS.slice(0, 8).map((id) => requestReview(createItem(id), NOW));
    expect(countAfricanIds(selectCountryIds({ items }))).toBe(8);
  });

  test('does not limit due items outside a plan with nothing due or unseen', () => {
    const items = [
      ...AFRICA_IDS.map((id) => createItem(id)),
      ...EUROPE_IDS.map((id) => createItem(id, { daysAgo: 0 })),
    ];
    expect(countAfricanIds(selectCountryIds({ items }))).toBe(20);
  });

  test('leaves out a due item of a locked skill', () => {
    expect(selectCountryIds({ items: [createItem('TUV', { skill: 'flag' })] })).not.toContain(
      'TUV',
    );
  });

  test("fills a small plan from the plan's region, then its continent, then the world", () => {
    const countries = selectCountryIds({ plan: { targetCountryIds: ['FJI'] } }).map((id) =>
      getCountry(id),
    );
    const tiers = countries.map(
      ({ region, continent }) => Number(region !== 'Melanesia') + Number(continent !== 'Oceania'),
    );
    expect(tiers.join('')).toBe('00001111111111222222');
  });
});

describe('for any plan and due items', () => {
  const learners = fc
    .record({
      plan: fc.record({
        targetCountryIds: fc.shuffledSubarray(WORLD_IDS, { minLength: 1, maxLength: 35 }),
        dailyMinutes: fc.constantFrom(5, 10, 15),
      }),
      unlockedSkills: fc.constantFrom(SKILLS, CAPITAL_SKILLS),
      items: fc.subarray(WORLD_IDS).map((ids) => ids.map((id) => createItem(id))),
    })
    .map(createLearner);

  test('coaching has dailyMinutes × 2 distinct topics', () => {
    fc.assert(
      fc.property(learners, (learner) => {
        const itemIds = new Set(selectCoachingTopics(learner).map(getItemId));
        expect(itemIds.size).toBe(learner.plan.dailyMinutes * 2);
      }),
    );
  });

  test('coaching never asks about a country twice in a row', () => {
    fc.assert(
      fc.property(learners, (learner) => {
        const countryIds = selectCoachingTopics(learner).map((topic) => topic.countryId);
        expect(countryIds.filter((id, index) => id === countryIds[index + 1])).toEqual([]);
      }),
    );
  });
});
