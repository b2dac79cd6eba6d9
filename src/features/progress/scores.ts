import type { Progress, Score } from '@/src/types/progress';
import type { Session } from '@/src/types/session';

/** Scores first attempts only, except in Review misses, where every answer is a retry. */
export function getSessionScore({ mode, answers }: Session): Score {
  const scored = answers.filter((answer) => mode === 'misses' || !answer.isRetry);
  return { score: scored.filter((answer) => answer.correct).length, total: scored.length };
}

export function getOverallScore(totals: Progress['totals']): Score {
  return sumScores(Object.values(totals));
}

export function sumScores(scores: Score[]): Score {
  return scores.reduce(
    (sum, { score, total }) => ({ score: sum.score + score, total: sum.total + total }),
    { score: 0, total: 0 },
  );
}

/** Returns `score / total`, or 0 when `total` is 0. */
export function getRatio({ score, total }: Score): number {
  return total === 0 ? 0 : score / total;
}

/** Only a perfect score is 100%. */
export function formatPercent(score: Score): string {
  const maxPercent = score.score < score.total ? 99 : 100;
  return `${Math.min(Math.round(getRatio(score) * 100), maxPercent)}%`;
}
