import { isMastered, MASTERED_INTERVAL_DAYS } from '@/src/features/review/mastery';

import { addItems, createStages } from './stages';
import type { Workload } from './workload';

/** With fewer expected pending items than this, more likely than not none is left. */
const FINISHED_PENDING_COUNT = 0.5;

/**
 * Returns the days until every unmastered topic has reached mastery, with one coaching session a
 * day, or `null` beyond `maxDayIndex`. It moves expected counts between stages instead of sampling
 * answers, so the result is deterministic and a day's cost does not depend on the plan's size.
 */
export function projectDaysToMastery(
  workload: Workload,
  now: Date,
  maxDayIndex: number,
): number | null {
  const { topicCount, scheduledItems, accuracy, todayQuestionCount, dailyQuestionCount } = workload;
  const stages = createStages(scheduledItems, now, maxDayIndex);
  const [firstStage] = stages;
  let newCount = topicCount - scheduledItems.length;
  let pendingCount = topicCount - scheduledItems.filter(isMastered).length;

  /** Reviews up to `limit` due items of a stage, postpones the rest, and returns the count. */
  function reviewStage(stageIndex: number, dayIndex: number, limit: number): number {
    const stage = stages[stageIndex];
    const dueCount = stage.dueCounts[dayIndex];
    if (dueCount === 0) return 0;
    const pendingShare = stage.pendingCounts[dayIndex] / dueCount;
    const reviewCount = Math.min(dueCount, limit);
    const passCount = reviewCount * accuracy;
    const nextStage = stages[stageIndex + 1] ?? stage;
    const isMastering = nextStage.intervalDays >= MASTERED_INTERVAL_DAYS;

    if (isMastering) pendingCount -= passCount * pendingShare;
    addItems(
      nextStage,
      dayIndex + nextStage.intervalDays,
      passCount,
      isMastering ? 0 : pendingShare,
    );
    // A miss is retried within its session, which restarts the item at the first interval.
    addItems(firstStage, dayIndex + firstStage.intervalDays, reviewCount - passCount, pendingShare);
    addItems(stage, dayIndex + 1, dueCount - reviewCount, pendingShare);
    return reviewCount;
  }

  for (let dayIndex = 0; dayIndex <= maxDayIndex; dayIndex += 1) {
    let questionCount = dayIndex === 0 ? todayQuestionCount : dailyQuestionCount;
    // Shortest interval first approximates coaching's most overdue relative to the interval.
    for (let stageIndex = 0; stageIndex < stages.length; stageIndex += 1) {
      questionCount -= reviewStage(stageIndex, dayIndex, questionCount);
    }
    if (pendingCount < FINISHED_PENDING_COUNT) return dayIndex;

    const introducedCount = Math.min(newCount, questionCount);
    addItems(firstStage, dayIndex + firstStage.intervalDays, introducedCount, 1);
    newCount -= introducedCount;
  }
  return null;
}
