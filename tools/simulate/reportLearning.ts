import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { SKILLS } from '@/src/types/review';

import { AFRICA_IDS, createNewLearner, listPlanTopics, WORLD_IDS } from './learners';
import { countAnswersToTarget, type LearningScenario } from './simulateLearning';
import { getMean, getStandardError } from './statistics';
import {
  createCoaching,
  createGuessingPlacement,
  createRandomDrill,
  createRoundRobinDrill,
  createSkippingPlacement,
  type Strategy,
} from './strategies';

const SEEDS = ['1', '2', '3', '4', '5'];
const KNOWN_SHARES = [0, 0.4];
const LEARNERS = [
  createNewLearner(AFRICA_IDS, ['countryToCapital']),
  createNewLearner(WORLD_IDS, ['countryToCapital']),
  createNewLearner(WORLD_IDS, CAPITAL_SKILLS),
  createNewLearner(WORLD_IDS, SKILLS),
];

function createRow(scenario: LearningScenario): Record<string, string | number> {
  const countAnswers = (strategy: Strategy): number[] =>
    SEEDS.map((seed) => countAnswersToTarget(scenario, strategy, seed));
  const baselineCounts = countAnswers(createRandomDrill);

  function compareStrategy(strategy: Strategy): string {
    const counts = countAnswers(strategy);
    return `${formatCounts(counts)} (${(getMean(baselineCounts) / getMean(counts)).toFixed(2)}×)`;
  }

  return {
    Items: listPlanTopics(scenario.initialLearner).length,
    Known: `${scenario.knownShare * 100}%`,
    'Random drill': formatCounts(baselineCounts),
    Coaching: compareStrategy(createCoaching),
    'Placement, skipping': compareStrategy(createSkippingPlacement),
    'Placement, guessing': compareStrategy(createGuessingPlacement),
    'Round-robin drill': compareStrategy(createRoundRobinDrill),
  };
}

function formatCounts(counts: number[]): string {
  return `${Math.round(getMean(counts))} ± ${Math.round(getStandardError(counts))}`;
}

console.log(
  `Answers until 90% recall a week later: mean ± standard error of ${SEEDS.length} seeds`,
);
console.table(
  KNOWN_SHARES.flatMap((knownShare) =>
    LEARNERS.map((initialLearner) => createRow({ initialLearner, knownShare })),
  ),
);
