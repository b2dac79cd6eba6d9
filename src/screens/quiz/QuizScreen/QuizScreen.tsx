import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import { DoubleTapGuard } from '@/src/components/layout/DoubleTapGuard';
import { Screen } from '@/src/components/layout/Screen';
import { getCurrentFeedback, getCurrentQuestion } from '@/src/features/quiz/quizRun';
import { useIsScreenReaderEnabled } from '@/src/hooks/useIsScreenReaderEnabled';
import { useStoreState } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';

import { QuizBody } from './QuizBody';
import { QuizFooter } from './QuizFooter';
import { QuizHeader } from './QuizHeader';
import { useAnswerHaptics } from './useAnswerHaptics';
import { useScrollReset } from './useScrollReset';
import { useSessionTiming } from './useSessionTiming';

export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const { run, summary, submitResponse, showNextQuestion, leaveSession } = useStoreState(
    'quiz',
    (state) => state,
  );
  if (!run) throw new Error('QuizScreen requires a started session, received run: null');

  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isFocused = useIsFocused();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const scrollRef = useScrollReset(run.questionIndex);
  const feedback = getCurrentFeedback(run);
  const showsMap = getCurrentQuestion(run).format === 'mapTap' && !isScreenReaderEnabled;

  const continueQuiz = useCallback(() => {
    if (summary) navigation.replace('Results', { summary });
    else showNextQuestion();
  }, [navigation, summary, showNextQuestion]);

  function confirmLeave(): void {
    leaveSession();
    setLeaveAction(null);
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  usePreventRemove(!summary, ({ data }) => setLeaveAction(data.action));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // Going back after the last answer would skip Results.
        if (!summary || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        continueQuiz();
      }),
    [navigation, summary, continueQuiz],
  );
  useAnswerHaptics(feedback);
  useSessionTiming({
    run,
    isCovered: !isFocused || leaveAction !== null,
    isFinished: summary !== null,
    onContinue: continueQuiz,
  });

  return (
    <Screen
      wide
      scroll={!showsMap}
      scrollRef={scrollRef}
      header={<QuizHeader run={run} onClose={navigation.goBack} />}
      footer={<QuizFooter run={run} onRespond={submitResponse} onContinue={continueQuiz} />}
      footerVariant={feedback || run.timer ? 'sheet' : 'plain'}
    >
      <QuizBody key={run.questionIndex} run={run} showsMap={showsMap} onRespond={submitResponse} />
      <ConfirmDialog
        visible={leaveAction !== null}
        title={t('quiz.leave.title')}
        message={t('quiz.leave.message')}
        confirmLabel={t('quiz.leave.confirm')}
        cancelLabel={t('quiz.leave.cancel')}
        onConfirm={confirmLeave}
        onCancel={() => setLeaveAction(null)}
      />
      {!leaveAction && <DoubleTapGuard />}
    </Screen>
  );
}
