import type { Reminder, Reminders } from '@/src/services/reminders';

export interface FakeReminders extends Reminders {
  /** The learner's answer to the system prompt. */
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  systemSettingsOpenCount: number;
  scheduled: Reminder[];
}

export function createFakeReminders(): FakeReminders {
  const fake: FakeReminders = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    systemSettingsOpenCount: 0,
    scheduled: [],
    hasPermission: async () => fake.isPermissionGranted,
    requestPermission: async () => {
      fake.permissionRequestCount += 1;
      return fake.isPermissionGranted;
    },
    replaceSchedule: async (reminders) => {
      fake.scheduled = reminders;
    },
    openSystemSettings: async () => {
      fake.systemSettingsOpenCount += 1;
    },
  };
  return fake;
}
