import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Columns } from '@/src/components/layout/Columns';
import { MapQuestion } from '@/src/components/map/MapQuestion';
import { getOpeningFrame } from '@/src/features/map/openingFrame';
import { getCurrentFeedback, getCurrentQuestion, type QuizRun } from '@/src/features/quiz/quizRun';
import { isPaused } from '@/src/features/timed/timer';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { LearnerResponse } from '@/src/types/quiz';

import { ChoiceList } from './answer/ChoiceList';
import { SkipButton } from './answer/SkipButton';
import { TypedResult } from './answer/TypedResult';
import { MapPrompt } from './prompt/MapPrompt';
import { PromptCard } from './prompt/PromptCard';
import { useStyles } from './QuizScreen-styles';

interface QuizBodyProps {
  run: QuizRun;
  showsMap: boolean;
  onRespond: (response: LearnerResponse) => void;
}

export function QuizBody({ run, showsMap, onRespond }: QuizBodyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, isTwoColumn } = useScreenLayout();
  const question = getCurrentQuestion(run);
  const feedback = getCurrentFeedback(run);
  const needsTeaching = feedback?.needsTeaching ?? false;
  const chooseCountry = (countryId: string): void => onRespond({ type: 'country', countryId });

  if (isPaused(run.timer)) {
    return <EmptyState title={t('quiz.timed.paused')} message={t('quiz.timed.pausedHint')} />;
  }

  if (showsMap) {
    const isSideBySide = isShort && isTwoColumn;
    return (
      <View style={[styles.mapBody, isSideBySide && styles.mapRow]}>
        <View style={isSideBySide && styles.sidePrompt}>
          <MapPrompt
            countryId={question.countryId}
            isAnswered={feedback !== null}
            needsTeaching={needsTeaching}
          />
        </View>
        <MapQuestion
          targetId={question.countryId}
          frame={getOpeningFrame(run.request, question.countryId)}
          chosenId={feedback?.chosenId}
          onAnswer={chooseCountry}
        />
      </View>
    );
  }

  const prompt = <PromptCard question={question} needsTeaching={needsTeaching} />;
  if (question.format === 'typed') {
    return (
      <View style={styles.typedBody}>
        <View>{prompt}</View>
        {feedback ? <TypedResult feedback={feedback} /> : <SkipButton onRespond={onRespond} />}
      </View>
    );
  }

  return (
    <Columns
      left={prompt}
      right={<ChoiceList question={question} feedback={feedback} onChoose={chooseCountry} />}
    />
  );
}
