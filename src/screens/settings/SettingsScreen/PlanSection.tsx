import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { usePlan } from '@/src/hooks/usePlan';

import { describeGoal } from './describeGoal';
import { SettingsSection } from './SettingsSection';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();

  const goal = describeGoal(plan, t);
  const minutes = t('plan.summary.minutes', { minutes: plan.dailyMinutes });

  return (
    <SettingsSection title={t('plan.edit.title')}>
      <ListRow
        icon="compass-outline"
        title={goal}
        subtitle={minutes}
        aria-label={t('plan.summary.edit', { goal, minutes })}
        onPress={() => navigation.navigate('PlanEdit')}
      />
    </SettingsSection>
  );
}
