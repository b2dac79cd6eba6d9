import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAnswerText } from '@/src/features/quiz/questions';
import type { Feedback } from '@/src/features/quiz/quizRun';
import { useMapText } from '@/src/hooks/useMapText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Question } from '@/src/types/quiz';

import { useStyles } from './answer-styles';
import { ChoiceButton, type ChoiceResult } from './ChoiceButton';

interface ChoiceListProps {
  question: Question;
  feedback: Feedback | null;
  onChoose: (countryId: string) => void;
}

export function ChoiceList({ question, feedback, onChoose }: ChoiceListProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useScreenLayout();
  const { describePosition } = useMapText();
  const { skill, format, choiceIds } = question;

  return (
    <View style={[styles.choiceList, isCompact && styles.compactChoiceList]}>
      {choiceIds.map((countryId) => (
        <ChoiceButton
          key={countryId}
          text={
            format === 'mapTap' ? describePosition(countryId) : getAnswerText({ countryId, skill })
          }
          result={feedback && getChoiceResult(countryId, feedback)}
          onPress={feedback ? undefined : () => onChoose(countryId)}
        />
      ))}
    </View>
  );
}

function getChoiceResult(countryId: string, { question, chosenId }: Feedback): ChoiceResult {
  if (countryId === question.countryId) return 'correct';
  return countryId === chosenId ? 'wrong' : null;
}
