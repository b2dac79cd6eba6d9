import { countries } from '@/src/data/countries';

import { updateMixUps } from '../mixUps';

const question = {
  countryId: 'SVK',
  skill: 'flag',
  format: 'choice',
  choiceIds: ['SVK', 'SVN', 'FRA', 'ITA'],
  retryCount: 0,
};

function createAttempt(chosenId, overrides = {}) {
  return { question: { ...question, ...overrides }, chosenId, correct: chosenId === 'SVK' };
}

const applyAttempts = (...attempts) => attempts.reduce(updateMixUps, []);
const confusion = createAttempt('SVN');
const success = createAttempt('SVK');

describe('updateMixUps', () => {
  test('counts each confusion of a pair', () => {
    expect(applyAttempts(confusion, confusion)).toEqual([
      { countryId: 'SVK', skill: 'flag', chosenId: 'SVN', count: 2, correctStreak: 0 },
    ]);
  });

  test('records nothing for a skipped question', () => {
    expect(applyAttempts(createAttempt(null))).toEqual([]);
  });

  test('removes a mix-up after two correct answers in a row', () => {
    expect(applyAttempts(confusion, success, success)).toEqual([]);
  });

  test('restarts correctStreak after another confusion', () => {
    expect(applyAttempts(confusion, success, confusion, success)).toHaveLength(1);
  });

  test.each([
    ['a retry', { retryCount: 1 }],
    ['a question without the confused country', { choiceIds: ['SVK', 'ESP', 'FRA', 'ITA'] }],
    ['another skill', { skill: 'map' }],
  ])('does not count a correct answer to %s', (_title, overrides) => {
    expect(applyAttempts(confusion, createAttempt('SVK', overrides))[0].correctStreak).toBe(0);
  });

  test('keeps at most 200 mix-ups', () => {
    const attempts = countries.flatMap(({ id }) => [
      createAttempt(id),
      createAttempt(id, { skill: 'map' }),
    ]);
    expect(applyAttempts(...attempts)).toHaveLength(200);
  });
});
