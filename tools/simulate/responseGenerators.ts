import { pickIndex, type Random } from '@/src/features/random/random';
import type { LearnerResponse, Question } from '@/src/types/quiz';

import type { Memory } from './memory';

export type ResponseGenerator = (question: Question, dayIndex: number) => LearnerResponse;

/** Answers from memory, and otherwise picks one of the four choices at random. */
export function createGuessingGenerator(memory: Memory, random: Random): ResponseGenerator {
  return (question, dayIndex) => ({
    type: 'country',
    countryId: memory.reviewTopic(question, dayIndex)
      ? question.countryId
      : question.choiceIds[pickIndex(question.choiceIds.length, random)],
  });
}

/** Answers from memory, and otherwise presses "I don't know". */
export function createSkippingGenerator(memory: Memory): ResponseGenerator {
  return (question, dayIndex) => createResponse(question, memory.reviewTopic(question, dayIndex));
}

/** Answers correctly with probability `accuracy`, whatever was asked before. */
export function createFixedAccuracyGenerator(accuracy: number, random: Random): ResponseGenerator {
  return (question) => createResponse(question, random() < accuracy);
}

function createResponse({ countryId }: Question, correct: boolean): LearnerResponse {
  return correct ? { type: 'country', countryId } : { type: 'skip' };
}
