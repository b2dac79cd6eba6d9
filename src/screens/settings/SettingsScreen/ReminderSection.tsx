import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { SwitchRow } from '@/src/components/list/SwitchRow';
import { ReminderTimeRow } from '@/src/components/reminder/ReminderTimeRow';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useServices } from '@/src/hooks/useStores';

import { SettingsSection } from './SettingsSection';
import { useReminderSetting } from './useReminderSetting';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { time, isBlocked, setTime, enableReminder } = useReminderSetting();
  useAnnouncement(isBlocked ? t('reminders.blocked') : null);

  return (
    <SettingsSection title={t('reminders.section')}>
      <SwitchRow
        icon="notifications-outline"
        title={t('reminders.daily')}
        subtitle={t('reminders.dailyHint')}
        value={time !== null}
        onValueChange={(isEnabled) => (isEnabled ? enableReminder() : setTime(null))}
      />
      {time !== null && <ReminderTimeRow time={time} onChange={setTime} />}
      {isBlocked && (
        <>
          <AppText variant="captionStrong" color="textError">
            {t('reminders.blocked')}
          </AppText>
          <Button
            label={t('reminders.openSettings')}
            variant="secondary"
            onPress={reminders.openSystemSettings}
          />
        </>
      )}
    </SettingsSection>
  );
}
