import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { Reminder, Reminders } from './reminders';

const ANDROID_CHANNEL_ID = 'daily-reminder';

export function createNotificationReminders(): Reminders {
  let lastUpdate = Promise.resolve();

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    replaceSchedule: (reminders) => {
      // Overlapping updates would leave both sets scheduled, so each waits for the previous one.
      lastUpdate = Promise.allSettled([lastUpdate]).then(() => replaceNotifications(reminders));
      return lastUpdate;
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  try {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('reminders.daily'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  } catch {
    // Expo Go can reject this call; expo-notifications then uses its fallback channel.
  }
}

async function replaceNotifications(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // An imported plan can have a reminder without `requestPermission` ever having run.
  if (reminders.length > 0) await createAndroidChannel();
  for (const { triggerAt, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}
