import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { countLockedModes } from '@/test/helpers/home';
import { pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

test('acceptance 2: Map mode opens the Paywall with store prices for a free learner', async () => {
  await renderApp();

  await pressButton('Map');

  expect(screen.getByText('$19.99 / year')).toBeVisible();
  expect(screen.getByText('$2.99 / month')).toBeVisible();
});

test('acceptance 10: an unreachable store shows "Prices unavailable" and no buy button', async () => {
  const { services } = await renderApp();
  services.billing.setBehavior('unreachable');

  await pressButton('Map');

  expect(screen.getByText('Prices unavailable, try again')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('acceptance 11: Restore purchases unlocks all modes after a reinstall', async () => {
  const services = createFakeServices();
  services.billing.addRestorablePurchase();
  await renderApp({ services });
  await pressButton('Map');

  await pressButton('Restore purchases');
  await pressButton('Back');

  expect(countLockedModes()).toBe(0);
});
