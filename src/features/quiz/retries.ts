import { shuffleArray, type Random } from '@/src/features/random/random';
import type { Question } from '@/src/types/quiz';
import type { SessionMode } from '@/src/types/session';

const RETRY_MODES: SessionMode[] = ['capital', 'flag', 'map', 'coaching', 'drill'];
const MAX_RETRY_COUNT = 2;
const QUESTIONS_BEFORE_RETRY = 3;

export function canRetry(mode: SessionMode, question: Question): boolean {
  return RETRY_MODES.includes(mode) && question.retryCount < MAX_RETRY_COUNT;
}

export function createRetry(missed: Question, random: Random): Question {
  return {
    ...missed,
    choiceIds: shuffleArray(missed.choiceIds, random),
    retryCount: missed.retryCount + 1,
  };
}

/** Queues the question at `missedIndex` again after 3 others, or last if fewer remain. */
export function queueRetry(questions: Question[], missedIndex: number, random: Random): Question[] {
  const retry = createRetry(questions[missedIndex], random);
  const retryIndex = missedIndex + 1 + QUESTIONS_BEFORE_RETRY;
  return [...questions.slice(0, retryIndex), retry, ...questions.slice(retryIndex)];
}
