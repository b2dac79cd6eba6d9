import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCoachingPreview } from '@/src/features/coaching/coachingPreview';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Destination } from '@/src/types/destination';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './HomeScreen-styles';
import { PlanForecast } from './PlanForecast';
import { PlanProgress } from './PlanProgress';

const COACHING: Destination = { type: 'session', request: { mode: 'coaching' } };

export function CoachingCard({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const { status, questionCount, ...counts } = useMemo(
    () => getCoachingPreview(learner),
    [learner],
  );

  return (
    <Card>
      <SectionLabel>{t('home.coaching.label')}</SectionLabel>
      <AppText variant="title">
        {t(`home.coaching.${status}.title`, { count: questionCount })}
      </AppText>
      <AppText color="textMuted">{t(`home.coaching.${status}.summary`, counts)}</AppText>
      <PlanProgress learner={learner} />
      <PlanForecast learner={learner} />
      <Button
        label={t(`home.coaching.${status}.action`)}
        icon={hasAccess(COACHING) ? undefined : 'lock-closed'}
        aria-label={hasAccess(COACHING) ? undefined : t('home.coaching.lockedAction')}
        onPress={() => openDestination(COACHING)}
        style={styles.startButton}
      />
    </Card>
  );
}
