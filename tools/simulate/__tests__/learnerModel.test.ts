import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';

import { createQuestion } from '@/src/features/quiz/questions';
import { createSeededRandom } from '@/src/features/random/random';

import { createMemory } from '../memory';
import { createGuessingGenerator, createSkippingGenerator } from '../responseGenerators';

const TOPIC = { countryId: 'FRA', skill: 'flag' };
const QUESTION = createQuestion(TOPIC, createSeededRandom('question'));

/** With `random` at 0, every review after the first is recalled. */
function createReviewedMemory(dayIndexes) {
  const memory = createMemory([], () => 0);
  dayIndexes.forEach((dayIndex) => memory.reviewTopic(TOPIC, dayIndex));
  return memory;
}

describe('createMemory', () => {
  test('never recalls an unseen topic', () => {
    expect(createReviewedMemory([]).reviewTopic(TOPIC, 0)).toBe(false);
  });

  test('recalls a known topic with 90% probability after a year', () => {
    expect(createMemory([TOPIC], () => 0).getRecallProbability(TOPIC, 364)).toBeCloseTo(0.9);
  });

  test('retains spaced reviews better than massed ones', () => {
    const spaced = createReviewedMemory([0, 1, 4, 12]).getRecallProbability(TOPIC, 40);
    const massed = createReviewedMemory([12, 12, 12, 12]).getRecallProbability(TOPIC, 40);
    expect(spaced).toBeGreaterThan(massed);
  });

  test('matches the retrievability of a ts-fsrs card with the same reviews', () => {
    const getDate = (dayIndex) => new Date(Date.UTC(2027, 0, 1 + dayIndex));
    const scheduler = fsrs();
    const card = [0, 1, 4].reduce(
      (previous, dayIndex) => scheduler.next(previous, getDate(dayIndex), Rating.Good).card,
      scheduler.next(createEmptyCard(getDate(0)), getDate(0), Rating.Again).card,
    );
    const expectedProbability = scheduler.get_retrievability(card, getDate(11), false);

    const memory = createReviewedMemory([0, 0, 1, 4]);

    expect(memory.getRecallProbability(TOPIC, 11)).toBeCloseTo(expectedProbability, 6);
  });
});

describe('createGuessingGenerator', () => {
  test('guesses right one time in four', () => {
    const chosenIds = [0, 0.25, 0.5, 0.75].map(
      (value) =>
        createGuessingGenerator(createReviewedMemory([]), () => value)(QUESTION, 0).countryId,
    );
    expect(chosenIds.filter((countryId) => countryId === 'FRA')).toHaveLength(1);
  });

  test('learns no more from a correct guess than from a miss', () => {
    const memory = createReviewedMemory([]);
    const expectedProbability = createReviewedMemory([0]).getRecallProbability(TOPIC, 7);

    createGuessingGenerator(memory, () => QUESTION.choiceIds.indexOf('FRA') / 4)(QUESTION, 0);

    expect(memory.getRecallProbability(TOPIC, 7)).toBe(expectedProbability);
  });
});

test('createSkippingGenerator skips a topic that it does not recall', () => {
  expect(createSkippingGenerator(createReviewedMemory([]))(QUESTION, 0)).toEqual({ type: 'skip' });
});
