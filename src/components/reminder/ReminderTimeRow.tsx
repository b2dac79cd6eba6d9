import { useCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { formatTimeOfDay, setTimeOfDay } from '@/src/features/reminders/timeOfDay';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useStores';

interface ReminderTimeRowProps {
  /** Local time as `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const [{ uses24hourClock }] = useCalendars();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const reminderDate = setTimeOfDay(useNow(), time);

  function confirmTime(value: Date): void {
    setIsPickerOpen(false);
    onChange(formatTimeOfDay(value));
  }

  return (
    <>
      <ListRow
        icon="time-outline"
        title={t('reminders.time')}
        value={
          uses24hourClock
            ? time
            : reminderDate.toLocaleTimeString(i18n.language, { hour: 'numeric', minute: '2-digit' })
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('reminders.time')}
          initialValue={reminderDate}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
