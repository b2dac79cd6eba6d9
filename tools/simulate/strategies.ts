import { getCoachingQuestionCount } from '@/src/features/coaching/coachingUsage';
import { selectPlacementTopics } from '@/src/features/coaching/placement';
import { shuffleArray, type Random } from '@/src/features/random/random';
import type { Learner } from '@/src/types/learner';
import type { Topic } from '@/src/types/review';

import { listPlanTopics } from './learners';
import type { Memory } from './memory';
import { playSession } from './playSession';
import {
  createGuessingGenerator,
  createSkippingGenerator,
  type ResponseGenerator,
} from './responseGenerators';

/** Plays one day's questions. */
type DayPlayer = (learner: Learner) => Learner;

export type Strategy = (memory: Memory, random: Random) => DayPlayer;

/** Draws each day's topics at random, without repeats within the day. */
export function createRandomDrill(memory: Memory, random: Random): DayPlayer {
  const generateResponse = createGuessingGenerator(memory, random);
  return (learner) => {
    const shuffled = shuffleArray(listPlanTopics(learner), random);
    const topics = shuffled.slice(0, getCoachingQuestionCount(learner));
    return playSession({ mode: 'drill', topics }, learner, generateResponse, random);
  };
}

/** Shuffles the topics once and cycles through them, so that all are asked equally often. */
export function createRoundRobinDrill(memory: Memory, random: Random): DayPlayer {
  const generateResponse = createGuessingGenerator(memory, random);
  let queue: Topic[] | undefined;
  return (learner) => {
    queue ??= shuffleArray(listPlanTopics(learner), random);
    const topics = queue.splice(0, getCoachingQuestionCount(learner));
    queue.push(...topics);
    return playSession({ mode: 'drill', topics }, learner, generateResponse, random);
  };
}

export function createCoaching(memory: Memory, random: Random): DayPlayer {
  const generateResponse = createGuessingGenerator(memory, random);
  return (learner) => playSession({ mode: 'coaching' }, learner, generateResponse, random);
}

export function createSkippingPlacement(memory: Memory, random: Random): DayPlayer {
  return prependPlacement(createCoaching(memory, random), createSkippingGenerator(memory), random);
}

export function createGuessingPlacement(memory: Memory, random: Random): DayPlayer {
  const generateResponse = createGuessingGenerator(memory, random);
  return prependPlacement(createCoaching(memory, random), generateResponse, random);
}

/** Two placement rounds of 10 replace each day's session until placement has asked every topic. */
function prependPlacement(
  playDay: DayPlayer,
  generateResponse: ResponseGenerator,
  random: Random,
): DayPlayer {
  const playRound = (learner: Learner): Learner =>
    playSession({ mode: 'placement' }, learner, generateResponse, random);
  return (learner) =>
    selectPlacementTopics(learner).length > 0 ? playRound(playRound(learner)) : playDay(learner);
}
