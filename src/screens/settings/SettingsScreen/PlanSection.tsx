import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ListRow } from '@/src/components/list/ListRow';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { usePlan } from '@/src/hooks/usePlan';

import { describeGoal } from './describeGoal';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();

  const goal = describeGoal(plan, t);
  const minutes = t('plan.summary.minutes', { minutes: plan.dailyMinutes });

  return (
    <Card>
      <SectionLabel>{t('plan.edit.title')}</SectionLabel>
      <ListRow
        icon="compass"
        title={goal}
        subtitle={minutes}
        aria-label={t('plan.summary.edit', { goal, minutes })}
        onPress={() => navigation.navigate('PlanEdit')}
      />
    </Card>
  );
}
