import { createSeededRandom, type Random } from '@/src/features/random/random';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import type { SessionRequest } from '@/src/types/quiz';
import { SKILLS } from '@/src/types/review';

import { AFRICA_IDS, createNewLearner, listPlanTopics, WORLD_IDS } from './learners';
import { createMemory } from './memory';
import {
  createFixedAccuracyGenerator,
  createGuessingGenerator,
  type ResponseGenerator,
} from './responseGenerators';
import {
  countActualDays,
  countForecastDays,
  createTimeline,
  type ForecastScenario,
  type Timeline,
} from './simulateForecast';
import { getMean } from './statistics';

type Accuracy = number | 'FSRS';

interface RunResult {
  actualDays: number;
  initialForecastDays: number;
  /** Forecast minus actual days, a quarter, half and three quarters of the way through. */
  errors: number[];
  /** How far the forecast date moves overnight at the same three points. */
  dateShifts: number[];
}

const SEEDS = ['6', '7', '8', '9', '10'];
const ACCURACIES: Accuracy[] = [0.7, 0.85, 0.95, 'FSRS'];
const CHECKPOINT_SHARES = [0.25, 0.5, 0.75];
const COACHING: SessionRequest[] = [{ mode: 'coaching' }];
const SCENARIOS: ForecastScenario[] = [
  {
    initialLearner: createNewLearner(AFRICA_IDS.slice(0, 3), CAPITAL_SKILLS),
    dailyRequests: COACHING,
  },
  { initialLearner: createNewLearner(AFRICA_IDS.slice(0, 8), SKILLS, 5), dailyRequests: COACHING },
  {
    initialLearner: createNewLearner(AFRICA_IDS, CAPITAL_SKILLS),
    dailyRequests: [...COACHING, { mode: 'daily' }],
  },
  { initialLearner: createNewLearner(WORLD_IDS, CAPITAL_SKILLS), dailyRequests: COACHING },
  { initialLearner: createNewLearner(WORLD_IDS, SKILLS, 15), dailyRequests: COACHING },
];

function createResponseGenerator(accuracy: Accuracy, random: Random): ResponseGenerator {
  return accuracy === 'FSRS'
    ? createGuessingGenerator(createMemory([], random), random)
    : createFixedAccuracyGenerator(accuracy, random);
}

function measureRun(getLearner: Timeline): RunResult {
  const getForecastDays = (dayIndex: number): number => countForecastDays(getLearner(dayIndex));
  const actualDays = countActualDays(getLearner, 0);
  const dayIndexes = CHECKPOINT_SHARES.map((share) => Math.round(actualDays * share));
  return {
    actualDays,
    initialForecastDays: getForecastDays(0),
    errors: dayIndexes.map((index) => getForecastDays(index) - countActualDays(getLearner, index)),
    dateShifts: dayIndexes.map((index) => 1 + getForecastDays(index + 1) - getForecastDays(index)),
  };
}

function createRow(
  scenario: ForecastScenario,
  accuracy: Accuracy,
): Record<string, string | number> {
  const results = SEEDS.map((seed) => {
    const random = createSeededRandom(seed);
    return measureRun(createTimeline(scenario, createResponseGenerator(accuracy, random), random));
  });
  const errors = results.flatMap((result) => result.errors);
  const dateShifts = results.flatMap((result) => result.dateShifts);
  return {
    Items: listPlanTopics(scenario.initialLearner).length,
    Minutes: scenario.initialLearner.plan.dailyMinutes,
    Accuracy: accuracy,
    Actual: Math.round(getMean(results.map((result) => result.actualDays))),
    'First forecast': results[0].initialForecastDays,
    'Later bias': getMean(errors).toFixed(1),
    'Later error': getMean(errors.map(Math.abs)).toFixed(1),
    'Daily shift': getMean(dateShifts.map(Math.abs)).toFixed(1),
  };
}

console.log(`Forecast and actual days to mastery: means of ${SEEDS.length} seeds`);
console.table(
  SCENARIOS.flatMap((scenario) => ACCURACIES.map((accuracy) => createRow(scenario, accuracy))),
);
