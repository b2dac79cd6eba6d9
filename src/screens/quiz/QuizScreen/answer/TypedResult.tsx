import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Feedback } from '@/src/features/quiz/quizRun';

import { ChoiceButton } from './ChoiceButton';

/** Shows the text that the learner typed, marked right or wrong. */
export function TypedResult({ feedback }: { feedback: Feedback }): ReactElement | null {
  if (feedback.response.type !== 'text') return null;
  return (
    <View>
      <ChoiceButton text={feedback.response.text} result={feedback.correct ? 'correct' : 'wrong'} />
    </View>
  );
}
