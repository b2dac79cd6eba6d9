import { MAX_OUTSIDE_PLAN_SHARE } from '@/src/features/coaching/coachingTopics';
import { getTodayUsage, QUESTIONS_PER_MINUTE } from '@/src/features/coaching/coachingUsage';
import { sumScores } from '@/src/features/progress/scores';
import { MASTERED_INTERVAL_DAYS } from '@/src/features/review/mastery';
import type { Learner } from '@/src/types/learner';
import type { DailyMinutes } from '@/src/types/plan';
import type { ReviewItem } from '@/src/types/review';

import { estimateReviewAccuracy } from './reviewAccuracy';

/** What a plan has left to learn, and the questions that coaching can spend on it. */
export interface Workload {
  topicCount: number;
  /** The plan's items with an interval of a day or more. Its other topics count as new. */
  scheduledItems: ReviewItem[];
  accuracy: number;
  todayQuestionCount: number;
  dailyQuestionCount: number;
}

export function getWorkload(learner: Learner, dailyMinutes: DailyMinutes): Workload {
  const { plan, progress, unlockedSkills, now } = learner;
  const planIds = new Set(plan.targetCountryIds);
  const items = Object.values(progress.items).filter((item) => unlockedSkills.includes(item.skill));
  const outsideItems = items.filter((item) => !planIds.has(item.countryId));
  const dailyQuestionCount = countPlanQuestions(dailyMinutes * QUESTIONS_PER_MINUTE, outsideItems);
  const { coachingUsedToday, remainingCount } = getTodayUsage(progress.coachingUsage, now);
  const reviewScores = unlockedSkills.flatMap((skill) => progress.reviewScores[skill] ?? []);
  return {
    topicCount: planIds.size * unlockedSkills.length,
    scheduledItems: items.filter((item) => planIds.has(item.countryId) && item.intervalDays > 0),
    accuracy: estimateReviewAccuracy(sumScores(reviewScores)),
    todayQuestionCount: coachingUsedToday > 0 ? remainingCount : dailyQuestionCount,
    dailyQuestionCount,
  };
}

/** Subtracts the reviews of items outside the plan, such as the daily quiz's, from a session. */
function countPlanQuestions(questionCount: number, outsideItems: ReviewItem[]): number {
  // Shorter intervals last only days, so they would overstate the long-term review rate.
  const outsideReviewsPerDay = outsideItems.reduce(
    (sum, item) => sum + 1 / Math.max(item.intervalDays, MASTERED_INTERVAL_DAYS),
    0,
  );
  return questionCount - Math.min(outsideReviewsPerDay, questionCount * MAX_OUTSIDE_PLAN_SHARE);
}
