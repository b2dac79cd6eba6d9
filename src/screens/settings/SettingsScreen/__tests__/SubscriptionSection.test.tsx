import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';
import { signIn } from '@/test/helpers/signIn';
import { createSecondDeviceServices } from '@/test/helpers/subscriptionStores';

test('subscribing from Settings returns there and shows the end of the period', async () => {
  await renderApp({ now: new Date(2027, 0, 8, 9) });
  await openTab('Settings');

  await pressButton('Get Terrapin Pro');
  await pressButton('Subscribe');

  expect(screen.getByText('Current period ends January 8, 2028')).toBeVisible();
});

test('during the offline grace period, the learner is asked to go online', async () => {
  const { services } = await renderApp({ isPro: true });
  services.network.disconnect();
  services.clock.advance({ years: 1, days: 1 });

  await openTab('Settings');

  expect(screen.getByText('Go online so we can confirm your renewal')).toBeVisible();
});

test('a subscription from another device is identified', async () => {
  await renderApp({ services: await createSecondDeviceServices() });

  await signIn();

  expect(screen.getByText(/Pro comes from your account/)).toBeVisible();
});

test('Restore purchases reports a restored subscription', async () => {
  const { services } = await renderApp();
  services.billing.addRestorablePurchase();
  await openTab('Settings');

  await pressButton('Restore purchases');

  expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
});

test("Manage subscription opens the platform's store", async () => {
  const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
  await renderApp({ isPro: true });
  await openTab('Settings');

  await pressByRole('link', 'Manage subscription');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
