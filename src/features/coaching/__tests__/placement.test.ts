import { addDays } from 'date-fns/addDays';

import { isMastered } from '@/src/features/review/mastery';
import { applyAnswer, createReviewItem, requestReview } from '@/src/features/review/scheduler';
import { createItem, createLearner, createProgress, NOW } from '@/test/helpers/builders';

import { applyPlacement, selectPlacementTopics } from '../placement';

function createAnswer(countryId, chosen, ms = 5000) {
  return { countryId, skill: 'flag', chosen, correct: chosen === countryId, ms };
}

const placeAnswers = (...answers) => applyPlacement(createProgress(), answers, NOW).items;
const knownAnswer = createAnswer('FRA', 'FRA');

describe('applyPlacement', () => {
  test('starts a correct answer within 5 s at a 6-day interval', () => {
    expect(placeAnswers(knownAnswer)['FRA:flag'].intervalDays).toBe(6);
  });

  test('lets one later review master a placed item', () => {
    const item = placeAnswers(knownAnswer)['FRA:flag'];
    expect(isMastered(applyAnswer(item, true, addDays(NOW, 6)))).toBe(true);
  });

  test.each([
    ['a slow answer', [createAnswer('PER', 'PER', 5001)]],
    ['one wrong choice', [createAnswer('PER', 'CHL')]],
    ['several skips', [createAnswer('PER', ''), createAnswer('JPN', '')]],
  ])('places only the known answer in a round with %s', (_title, answers) => {
    expect(Object.keys(placeAnswers(knownAnswer, ...answers))).toEqual(['FRA:flag']);
  });

  test('keeps a practice request that was made during the round', () => {
    const items = [requestReview(createReviewItem('FRA', 'flag', NOW), NOW)];
    const progress = applyPlacement(createProgress({ items }), [knownAnswer], NOW);
    expect(progress.items['FRA:flag'].isRequested).toBe(true);
  });

  test('places nothing in a round with two wrong choices', () => {
    expect(
      placeAnswers(knownAnswer, createAnswer('PER', 'CHL'), createAnswer('JPN', 'CHN')),
    ).toEqual({});
  });
});

test('selectPlacementTopics skips seen topics and those that placement has asked', () => {
  const learner = createLearner({
    plan: { targetCountryIds: ['FRA', 'PER', 'JPN'] },
    unlockedSkills: ['countryToCapital'],
    items: [createItem('FRA')],
    unplacedItemIds: ['PER:countryToCapital'],
  });
  expect(selectPlacementTopics(learner)).toEqual([{ countryId: 'JPN', skill: 'countryToCapital' }]);
});
