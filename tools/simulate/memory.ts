import { fsrs, Rating, type FSRSState } from 'ts-fsrs';

import type { Random } from '@/src/features/random/random';
import { getItemId } from '@/src/features/review/topics';
import type { Topic } from '@/src/types/review';

/** What a simulated learner remembers. Time is in whole days, as ts-fsrs counts it. */
export interface Memory {
  getRecallProbability: (topic: Topic, dayIndex: number) => number;
  /** Returns whether the topic is recalled. Either way the learner then sees the answer. */
  reviewTopic: (topic: Topic, dayIndex: number) => boolean;
}

interface LastReview extends FSRSState {
  dayIndex: number;
}

const model = fsrs();

const KNOWN_TOPIC_REVIEW: LastReview = {
  stability: 365,
  difficulty: model.init_difficulty(Rating.Good),
  dayIndex: -1,
};

/** Creates a memory that forgets by the FSRS model with its default parameters. */
export function createMemory(knownTopics: Topic[], random: Random): Memory {
  const lastReviews = new Map(knownTopics.map((topic) => [getItemId(topic), KNOWN_TOPIC_REVIEW]));

  function getRecallProbability(topic: Topic, dayIndex: number): number {
    const last = lastReviews.get(getItemId(topic));
    return last ? model.forgetting_curve(dayIndex - last.dayIndex, last.stability) : 0;
  }

  function reviewTopic(topic: Topic, dayIndex: number): boolean {
    const isRecalled = random() < getRecallProbability(topic, dayIndex);
    const last = lastReviews.get(getItemId(topic)) ?? null;
    const elapsedDays = last ? dayIndex - last.dayIndex : 0;
    const state = model.next_state(last, elapsedDays, isRecalled ? Rating.Good : Rating.Again);
    lastReviews.set(getItemId(topic), { ...state, dayIndex });
    return isRecalled;
  }

  return { getRecallProbability, reviewTopic };
}
