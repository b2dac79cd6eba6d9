import { act, screen } from '@testing-library/react-native';

import { RETRY_DELAY_MS } from '@/src/storage/writeQueue';
import { openTab, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

async function saveToFullDisk() {
  const { services } = await renderApp();
  services.keyValueStorage.isFull = true;
  await openTab('Settings');
  await pressByRole('switch', 'Daily reminder');
  return services.keyValueStorage;
}

test('a failed write shows the banner', async () => {
  await saveToFullDisk();

  expect(screen.getByRole('alert', { name: /Can't save/ })).toBeVisible();
});

test('the banner disappears once a retry succeeds', async () => {
  const storage = await saveToFullDisk();
  storage.isFull = false;
  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));

  expect(screen.queryByText(/Can't save/)).toBeNull();
});
