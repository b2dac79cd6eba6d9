import { getRatio } from '@/src/features/progress/scores';
import type { Score } from '@/src/types/progress';

const MIN_GOOD_ACCURACY = 0.7;

export function getRating(score: Score): 'perfect' | 'good' | 'fair' {
  const accuracy = getRatio(score);
  if (accuracy === 1) return 'perfect';
  return accuracy >= MIN_GOOD_ACCURACY ? 'good' : 'fair';
}
