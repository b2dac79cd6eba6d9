import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { diagnosticsRecord } from '@/src/storage/records';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

/** The Settings tab renders `appVersion`, and React throws on an object as a child. */
async function crashSettingsTab() {
  const app = await renderApp({ services: { ...createFakeServices(), appVersion: {} } });
  await openTab('Settings');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return app;
}

// React reports each caught error to the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test('logs a render error', async () => {
  const { readRecord } = await crashSettingsTab();

  expect(await readRecord(diagnosticsRecord)).toMatchObject([
    { kind: 'error', name: 'renderScreen', detail: expect.stringContaining('React child') },
  ]);
});

test('Back to Home remounts the app on the Home tab', async () => {
  await crashSettingsTab();

  await pressButton('Back to Home');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('the Crash screen shares the log', async () => {
  const { services } = await crashSettingsTab();

  await pressButton('Share log');

  expect(services.textSharing.sharedMessages).toEqual([expect.stringContaining('renderScreen')]);
});
