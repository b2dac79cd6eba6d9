import { useCallback, useEffect, useState } from 'react';

import { DEFAULT_REMINDER_TIME } from '@/src/features/reminders/timeOfDay';
import { useOnForeground } from '@/src/hooks/useOnForeground';
import { usePlan } from '@/src/hooks/usePlan';
import { useRequestReminderPermission } from '@/src/hooks/useRequestReminderPermission';
import { useServices, useStoreState } from '@/src/hooks/useStores';

interface ReminderSetting {
  /** `null` while no reminder will be shown. */
  time: string | null;
  /** The learner has asked for a reminder, but notification permission is denied. */
  isBlocked: boolean;
  setTime: (time: string | null) => void;
  enableReminder: () => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const { reminders } = useServices();
  const plan = usePlan();
  const savePlan = useStoreState('plan', (state) => state.savePlan);
  const requestPermission = useRequestReminderPermission();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  // The learner can change the permission in the system settings while the app is in the background.
  const checkPermission = useCallback(() => {
    void reminders.hasPermission().then(setHasPermission);
  }, [reminders]);
  useEffect(checkPermission, [checkPermission]);
  useOnForeground(checkPermission);

  function setTime(reminderTime: string | null): void {
    savePlan({ ...plan, reminderTime });
  }

  async function enableReminder(): Promise<void> {
    const isGranted = await requestPermission();
    setHasPermission(isGranted);
    setWasRequestDenied(!isGranted);
    if (isGranted) setTime(plan.reminderTime ?? DEFAULT_REMINDER_TIME);
  }

  return {
    time: hasPermission ? plan.reminderTime : null,
    isBlocked: !hasPermission && (wasRequestDenied || plan.reminderTime !== null),
    setTime,
    enableReminder,
  };
}
