import { screen } from '@testing-library/react-native';

import { planRecord } from '@/src/storage/records';
import { pickDateTime, returnToForeground } from '@/test/helpers/device';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

async function openSettings(reminderTime: string | null) {
  const app = await renderApp({ plan: { reminderTime } });
  await openTab('Settings');
  return { ...app, reminders: app.services.reminders };
}

function toggleReminder() {
  return pressByRole('switch', 'Daily reminder');
}

test('turning the reminder on schedules it for 19:00', async () => {
  const { reminders } = await openSettings(null);
  await toggleReminder();

  expect(reminders.scheduled[0].triggerAt).toEqual(new Date(2027, 0, 8, 19));
});

test('turning the reminder off cancels the schedule', async () => {
  const { reminders } = await openSettings('19:00');
  await toggleReminder();

  expect(reminders.scheduled).toEqual([]);
});

test('changing the time reschedules', async () => {
  const { reminders } = await openSettings('19:00');
  await pressButton('Reminder time');
  await pickDateTime(new Date(2027, 0, 8, 21, 15));

  expect(reminders.scheduled[0].triggerAt).toEqual(new Date(2027, 0, 8, 21, 15));
});

test('denied permission leaves the plan without a reminder', async () => {
  const { reminders, readRecord } = await openSettings(null);
  reminders.isPermissionGranted = false;
  await toggleReminder();

  expect(await readRecord(planRecord)).toMatchObject({ reminderTime: null });
});

test('denied permission offers the system settings', async () => {
  const { reminders } = await openSettings(null);
  reminders.isPermissionGranted = false;
  await toggleReminder();
  await pressButton('Open device settings');

  expect(reminders.systemSettingsOpenCount).toBe(1);
});

test('permission revoked in the background is reported on return', async () => {
  const { reminders } = await openSettings('19:00');
  reminders.isPermissionGranted = false;
  await returnToForeground();

  expect(screen.getByText(/Reminders are off/)).toBeVisible();
});
