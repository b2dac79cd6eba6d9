import { formatLocalDate } from '@/src/features/calendar/localDate';
import { createId, type Random } from '@/src/features/random/random';
import type { SessionRequest } from '@/src/types/quiz';
import type { Session } from '@/src/types/session';

import type { QuizRun } from './quizRun';
import { getScopeKey } from './scope';

/** Creates the stored record of a run that has just started. */
export function createSession(run: QuizRun, now: Date, random: Random): Session {
  return {
    id: createId(now, random),
    mode: run.request.mode,
    scope: getSessionScope(run.request, now),
    questionCount: run.timer ? 0 : run.questions.length,
    startedAt: now.toISOString(),
    endedAt: null,
    state: 'active',
    answers: [],
  };
}

function getSessionScope(request: SessionRequest, now: Date): string {
  switch (request.mode) {
    case 'daily':
      return formatLocalDate(now);
    case 'coaching':
    case 'placement':
      return getScopeKey({ type: 'plan' });
    case 'drill':
    case 'misses':
      return getScopeKey({ type: 'weakSpots' });
    case 'class':
      return getScopeKey(request.quiz.scope);
    default:
      return getScopeKey(request.scope);
  }
}
