import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  playAnswerFeedback(correct: boolean): void {
    void notificationAsync(
      correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  },
};
