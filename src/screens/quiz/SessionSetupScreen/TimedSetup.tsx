import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { IconTile } from '@/src/components/icon/IconTile';
import { AppText } from '@/src/components/text/AppText';
import { getScopeKey } from '@/src/features/quiz/scope';
import { getTimedTopics } from '@/src/features/timed/timedTopics';
import { PENALTY_SECONDS, TIME_LIMIT_SECONDS } from '@/src/features/timed/timer';
import { useLearner } from '@/src/hooks/useLearner';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { ScopeField } from './ScopeField';
import { useStyles } from './SessionSetupScreen-styles';
import { SetupLayout } from './SetupLayout';
import { useScope } from './useScope';

export function TimedSetup(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const learner = useLearner();
  const weakSpotCount = getTimedTopics({ type: 'weakSpots' }, learner).length;
  const [scope, setScope] = useScope(weakSpotCount);
  const bestScore = learner.progress.timedBests[getScopeKey(scope)] ?? 0;

  return (
    <SetupLayout
      request={{ mode: 'timed', scope }}
      startLabel={t('setup.startTimed')}
      scopeTopics={getTimedTopics(scope, learner)}
      scopeField={
        <ScopeField
          scope={scope}
          plan={learner.plan}
          weakSpotCount={weakSpotCount}
          onChange={setScope}
        />
      }
    >
      <Card style={styles.rulesCard}>
        {!isLargeText && <IconTile icon="timer" tone="accent" />}
        <View style={styles.rulesText}>
          <AppText>
            {t('setup.timedRules', {
              seconds: TIME_LIMIT_SECONDS,
              penaltySeconds: PENALTY_SECONDS,
            })}
          </AppText>
          {bestScore > 0 && (
            <AppText variant="bodyStrong">{t('setup.timedBest', { score: bestScore })}</AppText>
          )}
        </View>
      </Card>
    </SetupLayout>
  );
}
