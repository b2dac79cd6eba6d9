import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ListRow } from '@/src/components/list/ListRow';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCountry } from '@/src/data/countries';
import { usePlan } from '@/src/hooks/usePlan';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();

  const goalTitles = {
    all: t('plan.goal.all.title'),
    continent: getCountry(plan.targetCountryIds[0]).continent,
    trip: t('plan.summary.trip', { count: plan.targetCountryIds.length }),
  };
  const goal = goalTitles[plan.goal];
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
