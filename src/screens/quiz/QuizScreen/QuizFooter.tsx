import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCurrentFeedback, getCurrentQuestion, type QuizRun } from '@/src/features/quiz/quizRun';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { LearnerResponse } from '@/src/types/quiz';

import { SkipButton } from './answer/SkipButton';
import { TypedAnswerInput } from './answer/TypedAnswerInput';
import { FeedbackSheet } from './feedback/FeedbackSheet';
import { FeedbackStrip } from './feedback/FeedbackStrip';
import { useStyles } from './QuizScreen-styles';

interface QuizFooterProps {
  run: QuizRun;
  onRespond: (response: LearnerResponse) => void;
  onContinue: () => void;
}

export function QuizFooter({ run, onRespond, onContinue }: QuizFooterProps): ReactElement {
  const styles = useStyles();
  const { isCompact, isTwoColumn } = useScreenLayout();
  const question = getCurrentQuestion(run);
  const feedback = getCurrentFeedback(run);

  if (run.timer) return <FeedbackStrip feedbackLog={run.feedbackLog} />;
  if (feedback) return <FeedbackSheet feedback={feedback} onContinue={onContinue} />;
  if (question.format === 'typed') {
    return (
      <TypedAnswerInput
        skill={question.skill}
        onSubmit={(text) => onRespond({ type: 'text', text })}
      />
    );
  }
  if (question.format === 'mapTap' || run.request.mode === 'placement') {
    const oneColumnStyle = isCompact ? styles.compactSkipFooter : styles.skipFooter;
    return (
      <View style={isTwoColumn ? styles.twoColumnSkipFooter : oneColumnStyle}>
        <SkipButton onRespond={onRespond} />
      </View>
    );
  }
  return <View style={styles.buttonSpacer} />;
}
