import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { formatLocalDate } from '@/src/features/calendar/localDate';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useStores';

const DEFAULT_DAYS_AHEAD = 30;

interface DepartureDateRowProps {
  /** Local date as `YYYY-MM-DD`. */
  date: string | null;
  onChange: (date: string | null) => void;
}

export function DepartureDateRow({ date, onChange }: DepartureDateRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = startOfDay(useNow());
  const tomorrow = addDays(today, 1);
  const departure = date === null ? null : parseISO(date);

  function confirmDate(value: Date): void {
    setIsPickerOpen(false);
    onChange(formatLocalDate(value));
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('plan.trip.departure')}
        subtitle={
          departure?.toLocaleDateString(i18n.language, { dateStyle: 'long' }) ??
          t('plan.trip.noDeparture')
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {departure && (
        <ListRow
          icon="close-circle-outline"
          title={t('plan.trip.removeDeparture')}
          right={false}
          destructive
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('plan.trip.departure')}
          initialValue={departure ? max([departure, tomorrow]) : addDays(today, DEFAULT_DAYS_AHEAD)}
          minimumDate={tomorrow}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
