import { getWorkload } from '@/src/features/forecast/workload';
import { createSeededRandom } from '@/src/features/random/random';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { createLearner } from '@/test/helpers/builders';
import { launchStores } from '@/test/helpers/stores';

import { advanceDay, AFRICA_IDS, createNewLearner, WORLD_IDS } from '../learners';
import { playSession } from '../playSession';
import { createFixedAccuracyGenerator } from '../responseGenerators';
import { countActualDays, countForecastDays, createTimeline } from '../simulateForecast';
import { countAnswersToTarget } from '../simulateLearning';
import { getMean } from '../statistics';
import { createCoaching, createGuessingPlacement, createRandomDrill } from '../strategies';

const SCENARIO = { initialLearner: createNewLearner(AFRICA_IDS, ['flag']), knownShare: 0.4 };

describe('countAnswersToTarget', () => {
  test.each([createRandomDrill, createCoaching, createGuessingPlacement])(
    'returns the same count for the same seed with %p',
    (strategy) => {
      const expectedCount = countAnswersToTarget(SCENARIO, strategy, '1');
      expect(countAnswersToTarget(SCENARIO, strategy, '1')).toBe(expectedCount);
    },
  );

  test('returns another count for another seed', () => {
    const firstCount = countAnswersToTarget(SCENARIO, createCoaching, '1');
    expect(countAnswersToTarget(SCENARIO, createCoaching, '2')).not.toBe(firstCount);
  });

  test('counts placement answers', () => {
    expect(countAnswersToTarget({ ...SCENARIO, knownShare: 1 }, createGuessingPlacement, '1')).toBe(
      20,
    );
  });
});

test('playSession leaves the same review items as the quiz store', async () => {
  const isCorrect = ({ countryId, retryCount }) => retryCount > 0 || countryId < 'M';
  const generateResponse = (question) =>
    isCorrect(question) ? { type: 'country', countryId: question.countryId } : { type: 'skip' };
  const app = await launchStores();
  let learner = createLearner({ plan: { dailyMinutes: 5 }, unlockedSkills: CAPITAL_SKILLS });

  for (let dayIndex = 0; dayIndex < 6; dayIndex += 1) {
    app.getQuiz().startSession({ mode: 'coaching' });
    while (!app.getQuiz().summary) await app.answerQuestions([isCorrect(app.getQuestion())]);
    app.clock.advance({ days: 1 });
    learner = advanceDay(
      playSession({ mode: 'coaching' }, learner, generateResponse, createSeededRandom('1')),
    );
  }

  expect(learner.progress.items).toEqual(app.getProgress().items);
});

test('the forecast is within 15% of a full coaching run at the prior accuracy', () => {
  const random = createSeededRandom('1');
  const initialLearner = createNewLearner(AFRICA_IDS, CAPITAL_SKILLS, 5);
  const scenario = { initialLearner, dailyRequests: [{ mode: 'coaching' }] };
  const generateResponse = createFixedAccuracyGenerator(0.85, random);
  const actualDays = getMean(
    Array.from({ length: 3 }, () =>
      countActualDays(createTimeline(scenario, generateResponse, random), 0),
    ),
  );

  expect(Math.abs(countForecastDays(initialLearner) / actualDays - 1)).toBeLessThan(0.15);
});

test('the estimated accuracy is within 0.05 of the true one after 60 days of coaching', () => {
  const random = createSeededRandom('1');
  const initialLearner = createNewLearner(WORLD_IDS, CAPITAL_SKILLS);
  const scenario = { initialLearner, dailyRequests: [{ mode: 'coaching' }] };
  const getLearner = createTimeline(scenario, createFixedAccuracyGenerator(0.7, random), random);

  expect(getWorkload(getLearner(60), 10).accuracy).toBeCloseTo(0.7, 1);
});
