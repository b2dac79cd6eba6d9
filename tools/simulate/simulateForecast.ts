import { getForecast } from '@/src/features/forecast/forecast';
import type { Random } from '@/src/features/random/random';
import { isMastered } from '@/src/features/review/mastery';
import { findItem } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { SessionRequest } from '@/src/types/quiz';

import { advanceDay, listPlanTopics } from './learners';
import { playSession } from './playSession';
import type { ResponseGenerator } from './responseGenerators';

export interface ForecastScenario {
  initialLearner: Learner;
  dailyRequests: SessionRequest[];
}

/** Returns the learner's state before the sessions of `dayIndex`. */
export type Timeline = (dayIndex: number) => Learner;

/** Plays the scenario's days on demand, each once. */
export function createTimeline(
  { initialLearner, dailyRequests }: ForecastScenario,
  generateResponse: ResponseGenerator,
  random: Random,
): Timeline {
  const states = [initialLearner];
  return (dayIndex) => {
    while (states.length <= dayIndex) {
      let learner = states[states.length - 1];
      for (const request of dailyRequests) {
        learner = playSession(request, learner, generateResponse, random);
      }
      states.push(advanceDay(learner));
    }
    return states[dayIndex];
  };
}

/** Counts the days until each topic that is unmastered on `startDayIndex` has reached mastery. */
export function countActualDays(getLearner: Timeline, startDayIndex: number): number {
  let pendingTopics = listPlanTopics(getLearner(startDayIndex));
  for (let dayCount = 0; ; dayCount += 1) {
    const { items } = getLearner(startDayIndex + dayCount).progress;
    pendingTopics = pendingTopics.filter((topic) => !isMastered(findItem(items, topic)));
    // The previous day's session mastered the last topic.
    if (pendingTopics.length === 0) return Math.max(dayCount - 1, 0);
  }
}

/** Returns `Infinity` where Home shows no date because the plan takes too long. */
export function countForecastDays(learner: Learner): number {
  const forecast = getForecast(learner);
  if (forecast.type === 'estimate') return forecast.daysToMastery;
  return forecast.type === 'mastered' ? 0 : Infinity;
}
