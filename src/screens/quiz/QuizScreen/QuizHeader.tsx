import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { AppText } from '@/src/components/text/AppText';
import { getAnsweredRatio, getPosition, type QuizRun } from '@/src/features/quiz/quizRun';

import { Countdown } from './Countdown';
import { useStyles } from './QuizScreen-styles';

interface QuizHeaderProps {
  run: QuizRun;
  onClose: () => void;
}

export function QuizHeader({ run, onClose }: QuizHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = getPosition(run);

  return (
    <ScreenHeader onClose={onClose}>
      {run.timer ? (
        <Countdown timer={run.timer} showsPenalty={run.feedbackLog.at(-1)?.correct === false} />
      ) : (
        <View style={styles.row}>
          <ProgressBar
            progress={getAnsweredRatio(run)}
            label={t('quiz.positionLabel', position)}
            style={styles.fill}
          />
          <AppText variant="bodyStrong" aria-hidden>
            {t('quiz.position', position)}
          </AppText>
        </View>
      )}
    </ScreenHeader>
  );
}
