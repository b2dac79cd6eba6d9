import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

const TRUNCATED_RECORD = '{"version":1,"da';
const NEWER_RECORD = '{"version":99,"data":{}}';

async function launchApp({ progressText = '', isUnreadable = false }) {
  const services = createFakeServices();
  const storage = services.keyValueStorage;
  if (progressText) storage.values.set('progress', progressText);
  storage.isUnreadable = isUnreadable;
  await renderApp({ services });
  return storage;
}

test('a retry opens the app once storage can be read', async () => {
  const storage = await launchApp({ isUnreadable: true });
  storage.isUnreadable = false;
  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a failed retry is reported', async () => {
  await launchApp({ isUnreadable: true });
  await pressButton('Try again');

  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
});

test('an invalid record is named', async () => {
  await launchApp({ progressText: TRUNCATED_RECORD });

  expect(screen.getByText(/We can't read your progress/)).toBeVisible();
});

test('continuing without an invalid record opens the app', async () => {
  await launchApp({ progressText: TRUNCATED_RECORD });
  await pressButton('Continue without it');
  await pressButton('Continue');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('canceling the confirmation keeps the invalid record', async () => {
  const storage = await launchApp({ progressText: TRUNCATED_RECORD });
  await pressButton('Continue without it');
  await pressButton('Cancel');

  expect(storage.values.get('progress')).toBe(TRUNCATED_RECORD);
});

test('a record from a newer version asks for an update', async () => {
  await launchApp({ progressText: NEWER_RECORD });

  expect(screen.getByText('Please update Terrapin')).toBeVisible();
});

test('a record from a newer version cannot be skipped', async () => {
  await launchApp({ progressText: NEWER_RECORD });

  expect(screen.queryByText('Continue without it')).toBeNull();
});
