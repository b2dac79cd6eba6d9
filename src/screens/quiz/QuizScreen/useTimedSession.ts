import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getCurrentFeedback, type QuizRun } from '@/src/features/quiz/quizRun';
import { useStores } from '@/src/hooks/useStores';

/** Long enough to show the result on the choices, and to absorb the second half of a double tap. */
const ADVANCE_DELAY_MS = 350;

interface TimedSessionOptions {
  run: QuizRun;
  /** Whether another screen or a dialog is over the quiz. */
  isCovered: boolean;
  isFinished: boolean;
  onContinue: () => void;
}

/** Pauses a timed run while it is out of view, and continues it without a button. */
export function useTimedSession({
  run,
  isCovered,
  isFinished,
  onContinue,
}: TimedSessionOptions): void {
  const { quiz } = useStores();
  const [isInBackground, setIsInBackground] = useState(false);
  const shouldPause = isCovered || isInBackground;
  const shouldContinue =
    run.timer !== null && !shouldPause && (isFinished || getCurrentFeedback(run) !== null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInBackground(status !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (shouldPause) quiz.getState().pauseCountdown();
    else quiz.getState().resumeCountdown();
  }, [quiz, shouldPause]);

  useEffect(() => {
    if (!shouldContinue) return;
    const timeout = setTimeout(onContinue, ADVANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldContinue, onContinue]);
}
