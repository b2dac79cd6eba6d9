import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { AppText } from '@/src/components/text/AppText';
import {
  getRemainingMs,
  PENALTY_SECONDS,
  TIME_LIMIT_SECONDS,
  type Timer,
} from '@/src/features/timed/timer';
import { useServices, useStoreState } from '@/src/hooks/useStores';

import { useStyles } from './QuizScreen-styles';

const TICK_INTERVAL_MS = 100;
const WARNING_SECONDS = 10;

interface CountdownProps {
  timer: Timer;
  showsPenalty: boolean;
}

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Subscribes to the clock itself, so that a tick renders nothing outside this component. */
export function Countdown({ timer, showsPenalty }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const checkDeadline = useStoreState('quiz', (state) => state.checkDeadline);
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(getRemainingMs(timer, clock.getNow()) / 1000),
  );

  useEffect(() => {
    if (seconds === 0) checkDeadline();
  }, [seconds, timer, checkDeadline]);

  return (
    <View style={styles.row}>
      <ProgressBar
        progress={seconds / TIME_LIMIT_SECONDS}
        label={t('quiz.timed.remainingLabel', { count: seconds })}
        color={seconds <= WARNING_SECONDS ? 'error' : 'indicator'}
        style={styles.fill}
      />
      {showsPenalty && (
        <View style={styles.penalty}>
          <AppText variant="bodyStrong" color="textOnFill">
            {t('quiz.timed.penalty', { seconds: PENALTY_SECONDS })}
          </AppText>
        </View>
      )}
      <AppText variant="cardTitle" align="right" aria-hidden style={styles.remainingSeconds}>
        {t('quiz.timed.remaining', { seconds })}
      </AppText>
    </View>
  );
}
