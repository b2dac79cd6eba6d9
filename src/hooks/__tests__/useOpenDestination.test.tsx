import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

test('a double tap on Start abandons no session', async () => {
  const { services } = await renderApp();
  const button = screen.getByRole('button', { name: 'Start' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(services.keyValueStorage.values.has('history/0')).toBe(false);
});

test('Pro that expired since the last render is not announced as unlocked', async () => {
  const { services } = await renderApp({ isPro: true });
  services.clock.advance({ years: 2 });

  await pressButton(/Flags/);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText('Pro is unlocked. Enjoy!')).toBeNull();
});
