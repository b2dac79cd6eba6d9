import { createDailyQuestions } from '@/src/features/daily/dailyQuiz';
import { getDailyResult } from '@/src/features/daily/dailyResults';
import { getSessionScore } from '@/src/features/progress/scores';
import { getItemId } from '@/src/features/review/topics';
import type { AchievementId, Progress, Score } from '@/src/types/progress';
import type { Question, SessionRequest } from '@/src/types/quiz';
import type { Session } from '@/src/types/session';

import type { QuizRun } from './quizRun';
import { getElapsedMs } from './stopwatch';

interface Outcome extends Score {
  /** Each missed topic once. */
  missedQuestions: Question[];
}

/** What the Results screen shows. */
export interface SessionSummary extends Outcome {
  request: SessionRequest;
  session: Session;
  durationMs: number;
  newAchievementIds: AchievementId[];
  /** The scope's best timed score before this session. */
  previousTimedBest: number;
}

export function createSummary(
  run: QuizRun,
  session: Session,
  finalProgress: Progress,
  now: Date,
): SessionSummary {
  const initialProgress = run.initialLearner.progress;
  const outcome =
    session.mode === 'daily'
      ? getDailyOutcome(finalProgress, session.scope)
      : getRunOutcome(run, session);
  return {
    ...outcome,
    request: run.request,
    session,
    durationMs: getElapsedMs(run.stopwatch, now),
    newAchievementIds: finalProgress.achievements
      .slice(initialProgress.achievements.length)
      .map((achievement) => achievement.id),
    previousTimedBest: initialProgress.timedBests[session.scope] ?? 0,
  };
}

function getRunOutcome(run: QuizRun, session: Session): Outcome {
  const missed = run.feedbackLog.filter(({ correct }) => !correct).map(({ question }) => question);
  const missedByItemId = new Map(missed.map((question) => [getItemId(question), question]));
  return { ...getSessionScore(session), missedQuestions: [...missedByItemId.values()] };
}

/** A daily quiz may span several sessions, so its outcome comes from the stored result. */
function getDailyOutcome({ dailyResults }: Progress, date: string): Outcome {
  const { score, total, results } = getDailyResult(dailyResults, date);
  const missedQuestions = createDailyQuestions(date).filter((_, index) => !results[index]);
  return { score, total, missedQuestions };
}
