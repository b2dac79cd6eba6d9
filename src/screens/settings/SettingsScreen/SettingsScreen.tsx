import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/src/components/header/TabHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { DataSection } from './DataSection/DataSection';
import { DiagnosticsSection } from './DiagnosticsSection';
import { PlanSection } from './PlanSection';
import { ReminderSection } from './ReminderSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen wide header={<TabHeader title={t('common.tabs.Settings')} />}>
      <Columns
        left={
          <>
            <PlanSection />
            <ReminderSection />
            <SubscriptionSection />
            <AccountSection />
            <PreferencesSection />
          </>
        }
        right={
          <>
            <DataSection />
            <DiagnosticsSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
