import { DAILY_QUESTION_COUNT } from '@/src/features/daily/dailyQuiz';
import type { Random } from '@/src/features/random/random';
import { findItem, getItemId } from '@/src/features/review/topics';
import { getTimedTopics, pickTimedTopic } from '@/src/features/timed/timedTopics';
import {
  applyPenalty,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  startTimer,
  type Timer,
} from '@/src/features/timed/timer';
import type { Learner } from '@/src/types/learner';
import type { Attempt, Question, SessionRequest } from '@/src/types/quiz';
import type { Topic } from '@/src/types/review';

import { canRetry, queueRetry } from './retries';
import { createAdaptiveQuestion, createSessionQuestions } from './sessionQuestions';
import { startStopwatch, stopStopwatch, type Stopwatch } from './stopwatch';

export interface Feedback extends Attempt {
  willRetry: boolean;
  /** Whether coaching introduced the topic with this question and the learner missed it. */
  needsTeaching: boolean;
}

/** The in-memory state of a running session. */
export interface QuizRun {
  request: SessionRequest;
  /** The learner's state when the session started. */
  initialLearner: Learner;
  /** Asked and upcoming questions, retries included. */
  questions: Question[];
  questionIndex: number;
  /** Epoch milliseconds. */
  questionShownAt: number;
  /** One entry per answer, oldest first. */
  feedbackLog: Feedback[];
  stopwatch: Stopwatch;
  /** Timed mode only. */
  timer: Timer | null;
  /** The topics from which a timed session draws; empty in other modes. */
  topicPool: Topic[];
}

/** Returns `null` when the request has nothing to ask, as for a completed daily quiz. */
export function startRun(
  request: SessionRequest,
  learner: Learner,
  random: Random,
): QuizRun | null {
  const { now } = learner;
  const isTimed = request.mode === 'timed';
  const run: QuizRun = {
    request,
    initialLearner: learner,
    questions: createSessionQuestions(request, learner, random),
    questionIndex: 0,
    questionShownAt: now.getTime(),
    feedbackLog: [],
    stopwatch: startStopwatch(0, now),
    timer: isTimed ? startTimer(now) : null,
    topicPool: isTimed ? getTimedTopics(request.scope, learner) : [],
  };
  const questions = drawFromPool(run, random);
  return questions.length === 0 ? null : { ...run, questions };
}

export function getCurrentQuestion(run: QuizRun): Question {
  return run.questions[run.questionIndex];
}

/** Counts planned questions only, so that a retry changes neither number. */
export function getPosition(run: QuizRun): { number: number; total: number } {
  const { questions, questionIndex } = run;
  const earlierCount = countEarlierAnswers(run);
  const countTopics = (topics: Topic[]): number => new Set(topics.map(getItemId)).size;
  return {
    number: earlierCount + countTopics(questions.slice(0, questionIndex + 1)),
    total: earlierCount + countTopics(questions),
  };
}

/** Returns the answered share of the questions, retries included. */
export function getAnsweredRatio(run: QuizRun): number {
  const earlierCount = countEarlierAnswers(run);
  return (earlierCount + run.feedbackLog.length) / (earlierCount + run.questions.length);
}

/** Returns the feedback on the current question, or `null` while it is unanswered. */
export function getCurrentFeedback(run: QuizRun): Feedback | null {
  const feedback = run.feedbackLog.at(-1);
  return feedback?.question === getCurrentQuestion(run) ? feedback : null;
}

/** Adds the attempt at the current question. */
export function addAttempt(run: QuizRun, attempt: Attempt, random: Random): QuizRun {
  const { question, correct } = attempt;
  const willRetry = !correct && canRetry(run.request.mode, question);
  const initialItem = findItem(run.initialLearner.progress.items, question);
  const isNewTopic = question.retryCount === 0 && !initialItem?.lastAnsweredAt;
  const needsTeaching = !correct && isNewTopic && run.request.mode === 'coaching';
  return {
    ...run,
    questions: willRetry ? queueRetry(run.questions, run.questionIndex, random) : run.questions,
    feedbackLog: [...run.feedbackLog, { ...attempt, willRetry, needsTeaching }],
    timer: run.timer && !correct ? applyPenalty(run.timer) : run.timer,
  };
}

export function advanceRun(run: QuizRun, now: Date, random: Random): QuizRun {
  return {
    ...run,
    questions: drawFromPool(run, random),
    questionIndex: run.questionIndex + 1,
    questionShownAt: now.getTime(),
  };
}

export function pauseRun(run: QuizRun, now: Date): QuizRun {
  return {
    ...run,
    stopwatch: stopStopwatch(run.stopwatch, now),
    timer: run.timer && pauseTimer(run.timer, now),
  };
}

/** A timed run resumes with a new question, because the learner could look up the hidden one. */
export function resumeRun(run: QuizRun, now: Date, random: Random): QuizRun {
  if (run.stopwatch.startedAt !== null) return run;
  const resumed = { ...run, stopwatch: startStopwatch(run.stopwatch.accumulatedMs, now) };
  return run.timer
    ? { ...advanceRun(resumed, now, random), timer: resumeTimer(run.timer, now) }
    : resumed;
}

export function isRunFinished(run: QuizRun, now: Date): boolean {
  if (run.timer) return getRemainingMs(run.timer, now) === 0;
  return run.feedbackLog.length === run.questions.length;
}

/** A continued daily quiz holds only its unanswered questions. */
function countEarlierAnswers({ request, questions }: QuizRun): number {
  return request.mode === 'daily' ? DAILY_QUESTION_COUNT - questions.length : 0;
}

function drawFromPool(
  { questions, topicPool, initialLearner }: QuizRun,
  random: Random,
): Question[] {
  if (topicPool.length === 0) return questions;
  const topic = pickTimedTopic(topicPool, questions, random);
  return [
    ...questions,
    createAdaptiveQuestion(topic, initialLearner.progress.mixUps, random, 'choice'),
  ];
}
