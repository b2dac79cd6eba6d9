import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/src/components/header/TabHeader';
import { Screen } from '@/src/components/layout/Screen';

import { PlanSection } from './PlanSection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <PlanSection />
      <ReminderSection />
    </Screen>
  );
}
