import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { recordAttempt } from '@/src/features/progress/recordAttempt';
import { completeSession } from '@/src/features/progress/sessionLifecycle';
import { gradeResponse } from '@/src/features/quiz/grading';
import {
  addAttempt,
  advanceRun,
  getCurrentQuestion,
  isRunFinished,
  startRun,
} from '@/src/features/quiz/quizRun';
import { createSession } from '@/src/features/quiz/session';
import type { Random } from '@/src/features/random/random';
import { findItem, upsertItems } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { Progress } from '@/src/types/progress';
import type { SessionRequest } from '@/src/types/quiz';

import type { ResponseGenerator } from './responseGenerators';

/** Guesses take as long as recalled answers, so placement's time limit filters none of them. */
const ANSWER_MS = 3_000;

/** Plays one session through the functions that the quiz store calls. */
export function playSession(
  request: SessionRequest,
  learner: Learner,
  generateResponse: ResponseGenerator,
  random: Random,
): Learner {
  const { plan, now } = learner;
  const dayIndex = differenceInCalendarDays(now, plan.createdAt);
  let run = startRun(request, learner, random);
  if (!run) return learner;

  // Each answer copies `items` and `activity`, so the session runs on its own part of them.
  const { items } = learner.progress;
  const sessionItems = run.questions.flatMap((question) => findItem(items, question) ?? []);
  let progress: Progress = {
    ...learner.progress,
    items: upsertItems({}, sessionItems),
    activity: {},
    activeSession: createSession(run, now, random),
  };
  while (!isRunFinished(run, now)) {
    const question = getCurrentQuestion(run);
    const attempt = gradeResponse(question, generateResponse(question, dayIndex), ANSWER_MS);
    progress = recordAttempt(progress, attempt, now);
    run = advanceRun(addAttempt(run, attempt, random), now, random);
  }
  const mergedItems = upsertItems(items, Object.values(progress.items));
  return { ...learner, progress: completeSession({ ...progress, items: mergedItems }, now) };
}
