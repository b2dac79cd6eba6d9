import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';

import type { ReviewItem, Skill } from '@/src/types/review';

import { getItemId } from './topics';

export const MIN_EASE = 1.3;
export const MAX_EASE = 3;
export const MAX_INTERVAL_DAYS = 365;
export const RECENT_RESULT_COUNT = 5;
export const LAPSE_DELAY_MINUTES = 10;
const INITIAL_EASE = 2.5;
const EASE_BONUS = 0.1;
const EASE_PENALTY = 0.2;

export function createReviewItem(countryId: string, skill: Skill, now: Date): ReviewItem {
  return {
    id: getItemId({ countryId, skill }),
    countryId,
    skill,
    ease: INITIAL_EASE,
    intervalDays: 0,
    intervalStartedAt: now.toISOString(),
    reps: 0,
    lapses: 0,
    dueAt: now.toISOString(),
    lastResult: null,
    lastAnsweredAt: null,
    recentResults: [],
    isRequested: false,
  };
}

export function applyAnswer(item: ReviewItem, correct: boolean, now: Date): ReviewItem {
  return {
    ...(correct ? scheduleSuccess(item, now) : scheduleLapse(item, now)),
    lastResult: correct,
    lastAnsweredAt: now.toISOString(),
    recentResults: [...item.recentResults, correct].slice(-RECENT_RESULT_COUNT),
    isRequested: false,
  };
}

/** An item with an interval of a day or more is due for the whole local date of `dueAt`. */
export function isDue(item: ReviewItem, now: Date): boolean {
  const cutoff = item.intervalDays === 0 ? now : endOfDay(now);
  const remainingMs = Date.parse(item.dueAt) - cutoff.getTime();
  // A wait beyond the interval means that the device's clock was ahead when the item was answered.
  return remainingMs <= 0 || remainingMs > (item.intervalDays + 1) * millisecondsInDay;
}

/** Makes the item due now and first in the coaching order, without changing its interval. */
export function requestReview(item: ReviewItem, now: Date): ReviewItem {
  return { ...item, dueAt: now.toISOString(), isRequested: true };
}

export function startInterval(item: ReviewItem, intervalDays: number, now: Date): ReviewItem {
  return {
    ...item,
    intervalDays,
    intervalStartedAt: now.toISOString(),
    dueAt: addDays(now, intervalDays).toISOString(),
  };
}

function scheduleSuccess(item: ReviewItem, now: Date): ReviewItem {
  const reps = item.reps + 1;
  // The interval grows only once it has elapsed; otherwise three answers in a minute master an item.
  const elapsedDays = differenceInCalendarDays(now, item.intervalStartedAt);
  if (item.intervalDays > 0 && elapsedDays < item.intervalDays) {
    const startedAt = min([new Date(item.intervalStartedAt), now]);
    return { ...startInterval(item, item.intervalDays, startedAt), reps };
  }
  return {
    ...startInterval(item, getNextIntervalDays(item), now),
    reps,
    ease: clampEase(item.ease + EASE_BONUS),
  };
}

function scheduleLapse(item: ReviewItem, now: Date): ReviewItem {
  return {
    ...startInterval(item, 0, now),
    dueAt: addMinutes(now, LAPSE_DELAY_MINUTES).toISOString(),
    lapses: item.lapses + 1,
    ease: clampEase(item.ease - EASE_PENALTY),
  };
}

function getNextIntervalDays({ intervalDays, ease }: ReviewItem): number {
  if (intervalDays === 0) return 1;
  if (intervalDays === 1) return 3;
  return Math.min(Math.round(intervalDays * ease), MAX_INTERVAL_DAYS);
}

/** Also rounds to one decimal, so that floating-point error does not accumulate. */
function clampEase(ease: number): number {
  return Math.min(Math.max(Math.round(ease * 10) / 10, MIN_EASE), MAX_EASE);
}
