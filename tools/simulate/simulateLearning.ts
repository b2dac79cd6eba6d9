import { createSeededRandom, shuffleArray } from '@/src/features/random/random';
import type { Learner } from '@/src/types/learner';

import { advanceDay, listPlanTopics } from './learners';
import { createMemory } from './memory';
import { getMean } from './statistics';
import type { Strategy } from './strategies';

const TARGET_RECALL = 0.9;
const RECALL_DELAY_DAYS = 7;
const MAX_DAY_COUNT = 3_650;

export interface LearningScenario {
  initialLearner: Learner;
  /** The share of the plan's topics, picked at random, that the learner knows at the start. */
  knownShare: number;
}

/** Counts all answers until the plan's mean recall a week later, without guesses, reaches 90%. */
export function countAnswersToTarget(
  { initialLearner, knownShare }: LearningScenario,
  createDayPlayer: Strategy,
  seed: string,
): number {
  const random = createSeededRandom(seed);
  const topics = listPlanTopics(initialLearner);
  const knownTopics = shuffleArray(topics, random).slice(0, Math.round(topics.length * knownShare));
  const memory = createMemory(knownTopics, random);
  const playDay = createDayPlayer(memory, random);

  let learner = initialLearner;
  for (let dayIndex = 0; dayIndex < MAX_DAY_COUNT; dayIndex += 1) {
    learner = advanceDay(playDay(learner));
    const meanRecall = getMean(
      topics.map((topic) => memory.getRecallProbability(topic, dayIndex + RECALL_DELAY_DAYS)),
    );
    if (meanRecall >= TARGET_RECALL) {
      return learner.progress.unarchivedSessions.flatMap((session) => session.answers).length;
    }
  }
  throw new Error(`${createDayPlayer.name} did not reach TARGET_RECALL in ${MAX_DAY_COUNT} days`);
}
