import * as Notifications from 'expo-notifications';

import { createNotificationReminders } from '../notificationReminders';

let mockScheduledTitles: string[] = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  cancelAllScheduledNotificationsAsync: async () => (mockScheduledTitles = []),
  scheduleNotificationAsync: jest.fn(async ({ content }) =>
    mockScheduledTitles.push(content.title),
  ),
}));

function createSchedule(...titles: string[]) {
  return titles.map((title) => ({ title, body: '', triggerAt: new Date(2027, 0, 9) }));
}

test('overlapping updates leave only the last schedule', async () => {
  const reminders = createNotificationReminders();
  await Promise.all([
    reminders.replaceSchedule(createSchedule('old 1', 'old 2')),
    reminders.replaceSchedule(createSchedule('new')),
  ]);

  expect(mockScheduledTitles).toEqual(['new']);
});

test('a failed update does not block the next one', async () => {
  const reminders = createNotificationReminders();
  jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('failed'));
  await expect(reminders.replaceSchedule(createSchedule('first'))).rejects.toThrow('failed');
  await reminders.replaceSchedule(createSchedule('second'));

  expect(mockScheduledTitles).toEqual(['second']);
});

test('permission is requested even if the channel cannot be created', async () => {
  jest.mocked(Notifications.setNotificationChannelAsync).mockRejectedValueOnce(new Error('failed'));

  expect(await createNotificationReminders().requestPermission()).toBe(true);
});
