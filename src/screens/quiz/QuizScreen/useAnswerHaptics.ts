import { useEffect } from 'react';

import type { Feedback } from '@/src/features/quiz/quizRun';
import { useServices, useStoreState } from '@/src/hooks/useStores';

export function useAnswerHaptics(feedback: Feedback | null): void {
  const { haptics } = useServices();
  const isEnabled = useStoreState('settings', (state) => state.settings.hapticsEnabled);

  useEffect(() => {
    if (feedback && isEnabled) haptics.playAnswerFeedback(feedback.correct);
  }, [feedback, isEnabled, haptics]);
}
