import type { Haptics } from '@/src/services/haptics';

export interface FakeHaptics extends Haptics {
  /** The `correct` argument of each call, oldest first. */
  playedFeedback: boolean[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: boolean[] = [];

  return {
    playedFeedback,
    playAnswerFeedback(correct: boolean): void {
      playedFeedback.push(correct);
    },
  };
}
