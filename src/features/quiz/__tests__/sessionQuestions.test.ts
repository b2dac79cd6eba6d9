import fc from 'fast-check';

import { getCountry, regions } from '@/src/data/countries';
import { createSeededRandom } from '@/src/features/random/random';
import { CAPITAL_SKILLS, listTopics } from '@/src/features/review/topics';
import { CONTINENTS } from '@/src/types/country';
import { CAPITAL_DIRECTIONS } from '@/src/types/quiz';
import { SKILLS } from '@/src/types/review';
import { createItem, createLearner } from '@/test/helpers/builders';
import { createMixUp } from '@/test/helpers/progressBuilders';

import { getAreaCountryIds } from '../areas';
import { createSessionQuestions } from '../sessionQuestions';

const SOUTH_AMERICA = { type: 'continent', name: 'South America' };

function createQuestions(overrides, learner = createLearner(), seed = 'seed') {
  const request = {
    mode: 'capital',
    direction: 'countryToCapital',
    scope: { type: 'world' },
    questionCount: 10,
    isTyped: false,
    ...overrides,
  };
  return createSessionQuestions(request, learner, createSeededRandom(seed));
}

const getCountryIds = (questions) => questions.map((question) => question.countryId);

describe('for any mode, scope and seed', () => {
  const request = fc.record({
    mode: fc.constantFrom('capital', 'flag', 'map'),
    direction: fc.constantFrom(...CAPITAL_DIRECTIONS),
    scope: fc.constantFrom(
      { type: 'world' },
      { type: 'plan' },
      { type: 'weakSpots' },
      ...CONTINENTS.map((name) => ({ type: 'continent', name })),
      ...regions.map(({ name }) => ({ type: 'region', name })),
    ),
  });
  const learner = createLearner({
    items: SKILLS.map((skill) => createItem('ISR', { skill, lapses: 2 })),
  });
  const sessions = fc
    .tuple(request, fc.string())
    .map(([overrides, seed]) => createQuestions(overrides, learner, seed));
  const questions = sessions.chain((session) => fc.constantFrom(...session));

  test('a question has 4 distinct choices with one correct', () => {
    fc.assert(
      fc.property(questions, ({ countryId, choiceIds }) => {
        expect(new Set(choiceIds).size).toBe(4);
        expect(choiceIds.filter((id) => id === countryId)).toHaveLength(1);
      }),
    );
  });

  test('choices come from one continent', () => {
    fc.assert(
      fc.property(questions, ({ choiceIds }) => {
        expect(new Set(choiceIds.map((id) => getCountry(id).continent)).size).toBe(1);
      }),
    );
  });

  test('a session asks about a country once', () => {
    fc.assert(
      fc.property(sessions, (session) => {
        expect(new Set(getCountryIds(session)).size).toBe(session.length);
      }),
    );
  });
});

describe('a practice session', () => {
  test('shrinks to the size of a small scope', () => {
    expect(createQuestions({ scope: SOUTH_AMERICA, questionCount: 30 })).toHaveLength(12);
  });

  test.each([
    ['TCD', 'choice'],
    ['PER', 'typed'],
  ])('with typed answers asks the flag of %s in the format %s', (countryId, expectedFormat) => {
    const learner = createLearner({ plan: { targetCountryIds: [countryId] } });
    const request = { mode: 'flag', scope: { type: 'plan' }, isTyped: true };
    expect(createQuestions(request, learner)[0].format).toBe(expectedFormat);
  });

  test('prefers a due item to unseen ones', () => {
    const learner = createLearner({ items: [createItem('TUV')] });
    expect(getCountryIds(createQuestions({}, learner))).toContain('TUV');
  });

  test('leaves out the most recently answered items', () => {
    const countryIds = getAreaCountryIds(SOUTH_AMERICA);
    const items = countryIds
      .slice(0, 5)
      .map((id, daysAgo) => createItem(id, { intervalDays: 22, daysAgo }));
    const questions = createQuestions({ scope: SOUTH_AMERICA }, createLearner({ items }));
    expect(getCountryIds(questions).sort()).toEqual(countryIds.slice(2));
  });

  test.each([
    ['offers a mix-up from the same continent', 'SVN', true],
    ['does not offer a mix-up from another continent', 'PER', false],
  ])('%s as a distractor', (_title, chosenId, expected) => {
    const mixUps = [createMixUp('SVK', chosenId, { skill: 'flag' })];
    const learner = createLearner({ plan: { targetCountryIds: ['SVK'] }, mixUps });
    const [question] = createQuestions({ mode: 'flag', scope: { type: 'plan' } }, learner);
    expect(question.choiceIds.includes(chosenId)).toBe(expected);
  });
});

describe('a drill', () => {
  const drill = { mode: 'drill', topics: listTopics(['SVK', 'SVN'], SKILLS) };

  test('asks unlocked skills only', () => {
    const questions = createQuestions(drill, createLearner({ unlockedSkills: CAPITAL_SKILLS }));
    expect(new Set(questions.map((question) => question.skill))).toEqual(new Set(CAPITAL_SKILLS));
  });

  test('offers both countries of a pair in every question', () => {
    for (const { choiceIds } of createQuestions(drill)) {
      expect(choiceIds).toEqual(expect.arrayContaining(['SVK', 'SVN']));
    }
  });
});

test('the daily quiz ignores mix-ups', () => {
  const expected = createQuestions({ mode: 'daily' });
  const { countryId, skill } = expected[0];
  const continentIds = getAreaCountryIds({
    type: 'continent',
    name: getCountry(countryId).continent,
  });
  const mixUps = continentIds.map((chosenId) => createMixUp(countryId, chosenId, { skill }));
  expect(createQuestions({ mode: 'daily' }, createLearner({ mixUps }), 'other')).toEqual(expected);
});
