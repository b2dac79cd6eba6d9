import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ReviewItem } from '@/src/types/review';

import { isMastered, MASTERED_INTERVAL_DAYS } from './mastery';

export interface SkillStatus {
  state: 'new' | 'learning' | 'mastered';
  /** Toward mastery, from 0 to 1. */
  progress: number;
  /** 0 for today or overdue; null when no review is scheduled. */
  daysUntilReview: number | null;
}

export function getSkillStatus(item: ReviewItem | undefined, now: Date): SkillStatus {
  if (!item) return { state: 'new', progress: 0, daysUntilReview: null };

  const answeredState = isMastered(item) ? 'mastered' : 'learning';
  return {
    state: item.lastAnsweredAt === null ? 'new' : answeredState,
    progress: Math.min(item.intervalDays / MASTERED_INTERVAL_DAYS, 1),
    daysUntilReview: Math.max(differenceInCalendarDays(item.dueAt, now), 0),
  };
}
