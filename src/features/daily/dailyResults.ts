import type { DailyResult } from '@/src/types/progress';

import { DAILY_QUESTION_COUNT } from './dailyQuiz';

export const MAX_DAILY_RESULT_COUNT = 30;

/** Returns the stored result of `date`, or one without answers. */
export function getDailyResult(dailyResults: DailyResult[], date: string): DailyResult {
  const stored = dailyResults.find((result) => result.date === date);
  return stored ?? { date, score: 0, total: DAILY_QUESTION_COUNT, results: [] };
}

export function isDailyComplete({ results, total }: DailyResult): boolean {
  return results.length >= total;
}

export function addDailyAnswer(
  dailyResults: DailyResult[],
  date: string,
  correct: boolean,
): DailyResult[] {
  const previous = getDailyResult(dailyResults, date);
  const updated: DailyResult = {
    ...previous,
    score: previous.score + Number(correct),
    results: [...previous.results, correct],
  };
  const others = dailyResults.filter((result) => result !== previous);
  return [...others, updated].slice(-MAX_DAILY_RESULT_COUNT);
}
