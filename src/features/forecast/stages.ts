import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { isMastered } from '@/src/features/review/mastery';
import { applyAnswer, createReviewItem, MAX_INTERVAL_DAYS } from '@/src/features/review/scheduler';
import type { ReviewItem } from '@/src/types/review';

/** The items at one review interval. Counts are expected values, indexed by days from today. */
export interface Stage {
  intervalDays: number;
  dueCounts: Float64Array;
  /** The part of `dueCounts` that has yet to reach mastery. */
  pendingCounts: Float64Array;
}

const INTERVALS = listIntervals();

/** Creates one stage per scheduler interval, and counts each item in the last one it has reached. */
export function createStages(items: ReviewItem[], now: Date, maxDayIndex: number): Stage[] {
  const length = maxDayIndex + MAX_INTERVAL_DAYS + 1;
  const stages = INTERVALS.map((intervalDays) => ({
    intervalDays,
    dueCounts: new Float64Array(length),
    pendingCounts: new Float64Array(length),
  }));
  const todayMs = startOfDay(now).getTime();
  for (const item of items) {
    const stage = stages[INTERVALS.findLastIndex((days) => days <= item.intervalDays)];
    // Ignores daylight saving time: a calendar difference per item costs more than the projection.
    const dayOffset = Math.floor((Date.parse(item.dueAt) - todayMs) / millisecondsInDay);
    const dayIndex = Math.min(Math.max(dayOffset, 0), length - 1);
    addItems(stage, dayIndex, 1, isMastered(item) ? 0 : 1);
  }
  return stages;
}

export function addItems(
  stage: Stage,
  dayIndex: number,
  count: number,
  pendingShare: number,
): void {
  stage.dueCounts[dayIndex] += count;
  stage.pendingCounts[dayIndex] += count * pendingShare;
}

/** Returns the intervals that the scheduler gives any item that is never missed: 1, 3, 8, 22, ... */
function listIntervals(): number[] {
  const intervals: number[] = [];
  let item = createReviewItem('FRA', 'flag', new Date(0));
  while (item.intervalDays < MAX_INTERVAL_DAYS) {
    item = applyAnswer(item, true, new Date(item.dueAt));
    intervals.push(item.intervalDays);
  }
  return intervals;
}
