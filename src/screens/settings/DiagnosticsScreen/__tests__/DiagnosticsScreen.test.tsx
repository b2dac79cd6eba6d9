import { screen } from '@testing-library/react-native';

import { diagnosticsRecord } from '@/src/storage/records';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

async function openSettingsAndFailExport() {
  const app = await renderApp();
  app.services.files.isFull = true;
  await openTab('Settings');
  await pressButton(/Export backup/);
  return app;
}

test('shows an empty state before anything is logged', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('View log');

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('lists errors and events, newest first', async () => {
  await openSettingsAndFailExport();
  await pressButton('Reset progress');
  await pressButton('Reset');

  await pressButton('View log');

  const names = await screen.findAllByText(/^(exportBackup|resetProgress)/);
  expect(names.map((name) => name.props.children)).toEqual([
    'resetProgressSucceeded',
    'exportBackup',
  ]);
});

test('shares the log with the app version', async () => {
  const { services } = await openSettingsAndFailExport();
  await pressButton('View log');

  await pressButton('Share log');

  expect(services.textSharing.sharedMessages[0].split('\n')).toEqual([
    expect.stringContaining(`Terrapin ${services.appVersion}`),
    '2027-01-08T14:00:00.000Z error exportBackup Error: No space left on device',
  ]);
});

test('reports a share sheet that fails to open', async () => {
  const { services } = await openSettingsAndFailExport();
  jest.spyOn(services.textSharing, 'shareText').mockRejectedValue(new Error('No activity'));
  await pressButton('View log');

  await pressButton('Share log');

  expect(screen.getByText("Couldn't share, try again")).toBeOnTheScreen();
});

test('shares again after a share that never settles', async () => {
  const { services } = await openSettingsAndFailExport();
  jest.spyOn(services.textSharing, 'shareText').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('View log');
  await pressButton('Share log');

  await pressButton('Share log');

  expect(services.textSharing.sharedMessages).toHaveLength(1);
});

test('opting out clears the log and stops logging', async () => {
  const { readRecord } = await openSettingsAndFailExport();

  await pressByRole('switch', /Keep a diagnostics log/);
  await pressButton(/Export backup/);

  expect(await readRecord(diagnosticsRecord)).toEqual([]);
});
