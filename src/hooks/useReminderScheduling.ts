import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { planReminders } from '@/src/features/reminders/schedule';

import { useOnForeground } from './useOnForeground';
import { useServices, useStoreState } from './useStores';

/** Reschedules when the reminder time or the streak changes, and on return to the foreground. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const reminderTime = useStoreState('plan', (state) => state.plan?.reminderTime ?? null);
  const streak = useStoreState('progress', (state) => state.progress.streak);
  const logError = useStoreState('diagnostics', (state) => state.logError);

  const scheduleReminders = useCallback(() => {
    const schedule = planReminders(reminderTime, streak, clock.getNow()).map(
      ({ triggerAt, streakAtRisk }) => ({
        triggerAt,
        title:
          streakAtRisk > 0
            ? t('reminders.notification.streakTitle', { count: streakAtRisk })
            : t('reminders.notification.title'),
        body: t('reminders.notification.body'),
      }),
    );
    reminders
      .replaceSchedule(schedule)
      .catch((error: unknown) => logError('scheduleReminders', error));
  }, [clock, logError, reminders, reminderTime, streak, t]);

  useEffect(scheduleReminders, [scheduleReminders]);
  useOnForeground(scheduleReminders);
}
