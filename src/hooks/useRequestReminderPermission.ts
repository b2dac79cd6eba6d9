import { useServices, useStoreState } from './useStores';

/** Returns a function that asks for notification permission. A failed request counts as denied. */
export function useRequestReminderPermission(): () => Promise<boolean> {
  const { reminders } = useServices();
  const logError = useStoreState('diagnostics', (state) => state.logError);

  return () =>
    reminders.requestPermission().catch((error: unknown) => {
      logError('requestReminderPermission', error);
      return false;
    });
}
