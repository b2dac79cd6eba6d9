import { formatLocalDate } from '@/src/features/calendar/localDate';
import type { Learner } from '@/src/types/learner';
import type { CoachingUsage } from '@/src/types/progress';
import type { Session } from '@/src/types/session';

export const QUESTIONS_PER_MINUTE = 2;

export function getTodayUsage(usage: CoachingUsage | null, now: Date): CoachingUsage {
  const date = formatLocalDate(now);
  return usage?.date === date ? usage : { date, coachingUsedToday: 0, remainingCount: 0 };
}

/** Returns the length of the next coaching session: the rest of an interrupted one, or a full one. */
export function getCoachingQuestionCount({ plan, progress, now }: Learner): number {
  const { remainingCount } = getTodayUsage(progress.coachingUsage, now);
  const fullCount = plan.dailyMinutes * QUESTIONS_PER_MINUTE;
  return remainingCount > 0 ? Math.min(remainingCount, fullCount) : fullCount;
}

/**
 * Counts a first attempt that is not yet in `session.answers`. The first one uses up a session of
 * the date on which `session` started.
 */
export function countCoachingAnswer(usage: CoachingUsage | null, session: Session): CoachingUsage {
  if (usage && session.answers.length > 0) {
    return { ...usage, remainingCount: usage.remainingCount - 1 };
  }
  const { date, coachingUsedToday, remainingCount } = getTodayUsage(
    usage,
    new Date(session.startedAt),
  );
  const isResumed = remainingCount > 0;
  return {
    date,
    coachingUsedToday: isResumed ? coachingUsedToday : coachingUsedToday + 1,
    remainingCount: session.questionCount - 1,
  };
}

/**
 * Keeps one question of a session that was interrupted during its last retries. Otherwise it would
 * be used up without having continued the streak.
 */
export function keepSessionResumable(
  usage: CoachingUsage | null,
  session: Session,
): CoachingUsage | null {
  if (!usage || session.mode !== 'coaching' || session.answers.length === 0) return usage;
  return { ...usage, remainingCount: Math.max(usage.remainingCount, 1) };
}
