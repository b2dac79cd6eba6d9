import { formatLocalDate } from '@/src/features/calendar/localDate';
import { countCoachingAnswer } from '@/src/features/coaching/coachingUsage';
import { addDailyAnswer } from '@/src/features/daily/dailyResults';
import { updateMixUps } from '@/src/features/quiz/mixUps';
import { getOrCreateItem } from '@/src/features/review/reviewQueue';
import { applyAnswer, isDue } from '@/src/features/review/scheduler';
import { upsertItems } from '@/src/features/review/topics';
import type { Progress, Score } from '@/src/types/progress';
import type { Attempt } from '@/src/types/quiz';
import type { Answer, Session } from '@/src/types/session';

const MAX_ACTIVITY_DATE_COUNT = 366;

/** Applies one attempt of the active session to every part of the progress that it affects. */
export function recordAttempt(progress: Progress, attempt: Attempt, now: Date): Progress {
  const session = progress.activeSession;
  if (!session) throw new Error('recordAttempt requires progress.activeSession, received null');

  const answer = createAnswer(session.id, attempt);
  const logged: Progress = {
    ...progress,
    activeSession: { ...session, answers: [...session.answers, answer] },
    activity: countActivity(progress.activity, formatLocalDate(now)),
  };
  // Placement changes review items when its round ends.
  if (session.mode === 'placement') return logged;

  const { items, mixUps, reviewScores } = progress;
  const { skill, correct } = answer;
  const item = getOrCreateItem(items, answer, now);
  const isDueReview = item.intervalDays > 0 && isDue(item, now);
  const reviewed: Progress = {
    ...logged,
    items: upsertItems(items, [applyAnswer(item, correct, now)]),
    mixUps: updateMixUps(mixUps, attempt),
    reviewScores: isDueReview ? addResult(reviewScores, skill, correct) : reviewScores,
  };
  return answer.isRetry ? reviewed : countFirstAttempt(reviewed, session, correct);
}

function createAnswer(sessionId: string, attempt: Attempt): Answer {
  const { question, response, chosenId, correct, ms } = attempt;
  return {
    sessionId,
    countryId: question.countryId,
    skill: question.skill,
    chosen: response.type === 'text' ? response.text : (chosenId ?? ''),
    correct,
    ms,
    isRetry: question.retryCount > 0,
  };
}

function countActivity(activity: Progress['activity'], date: string): Progress['activity'] {
  if (date in activity) return { ...activity, [date]: activity[date] + 1 };
  const recentEntries = Object.entries(activity).slice(1 - MAX_ACTIVITY_DATE_COUNT);
  return { ...Object.fromEntries(recentEntries), [date]: 1 };
}

function countFirstAttempt(progress: Progress, session: Session, correct: boolean): Progress {
  const { totals, dailyResults, coachingUsage } = progress;
  const { mode, scope } = session;
  return {
    ...progress,
    totals: addResult(totals, mode, correct),
    dailyResults: mode === 'daily' ? addDailyAnswer(dailyResults, scope, correct) : dailyResults,
    coachingUsage:
      mode === 'coaching' ? countCoachingAnswer(coachingUsage, session) : coachingUsage,
  };
}

function addResult<Key extends string>(
  scores: Partial<Record<Key, Score>>,
  key: Key,
  correct: boolean,
): Partial<Record<Key, Score>> {
  const { score, total } = scores[key] ?? { score: 0, total: 0 };
  return { ...scores, [key]: { score: score + Number(correct), total: total + 1 } };
}
