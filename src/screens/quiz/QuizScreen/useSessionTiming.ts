import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getCurrentFeedback, type QuizRun } from '@/src/features/quiz/quizRun';
import { useStores } from '@/src/hooks/useStores';

/** Long enough to show the result on the choices, and to absorb the second half of a double tap. */
const ADVANCE_DELAY_MS = 350;

interface SessionTimingOptions {
  run: QuizRun;
  /** Whether another screen or a dialog is over the quiz. */
  isCovered: boolean;
  isFinished: boolean;
  onContinue: () => void;
}

/** Pauses a run while it is out of view, and continues a timed one without a button. */
export function useSessionTiming({
  run,
  isCovered,
  isFinished,
  onContinue,
}: SessionTimingOptions): void {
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
    if (shouldPause) quiz.getState().pauseSession();
    else quiz.getState().resumeSession();
  }, [quiz, shouldPause]);

  useEffect(() => {
    if (!shouldContinue) return;
    const timeout = setTimeout(onContinue, ADVANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldContinue, onContinue]);
}
