import { act, fireEvent, screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '@/dev/fakes/createFakeBilling';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';
import { enterCode, submitEmail } from '@/test/helpers/signIn';
import { createSecondDeviceServices } from '@/test/helpers/subscriptionStores';

async function openPaywall(storeBehavior = 'succeed') {
  const { billing } = (await renderApp()).services;
  billing.setBehavior(storeBehavior);
  await pressButton('Flags');
  return billing;
}

function queryFlagSetup() {
  return screen.queryByRole('heading', { name: 'Flags' });
}

describe('the offer', () => {
  test('says why the Paywall opened', async () => {
    await openPaywall();

    expect(screen.getByText('Flag quizzes are part of Pro.')).toBeVisible();
  });

  test('states the renewal terms of the selected product', async () => {
    await openPaywall();

    await pressByRole('radio', 'Monthly');

    expect(screen.getByText(/Renews automatically at \$2.99 each month/)).toBeVisible();
  });

  test('has no buy button while a slow store loads the prices', async () => {
    await openPaywall('slow');

    expect(screen.getByText('Loading prices')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('Try again loads the prices once the store is reachable', async () => {
    const billing = await openPaywall('unreachable');
    billing.setBehavior('succeed');

    await pressButton('Try again');

    expect(screen.getByText('$19.99 / year')).toBeVisible();
  });

  test.each([/Terms/, /Privacy/])('links to the screen %s', async (name) => {
    await openPaywall();

    await pressByRole('link', name);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name);
  });
});

describe('Subscribe', () => {
  test('continues to the tapped destination', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    expect(queryFlagSetup()).toBeVisible();
  });

  test('removes the Paywall from the back stack', async () => {
    await openPaywall();
    await pressButton('Subscribe');

    await pressButton('Back');

    expect(screen.getByText("Today's session")).toBeVisible();
  });

  test('buys the selected product', async () => {
    const billing = await openPaywall();
    await pressByRole('radio', 'Monthly');

    await pressButton('Subscribe');

    expect((await billing.getEntitlement()).productId).toBe('terrapin_pro_monthly');
  });

  test('buys once on a double tap in a slow store', async () => {
    const billing = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const subscribeButton = screen.getByRole('button', { name: 'Subscribe' });
    billing.setBehavior('slow');

    await act(async () => {
      fireEvent.press(subscribeButton);
      fireEvent.press(subscribeButton);
      await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(queryFlagSetup()).toBeVisible();
  });

  test.each([
    ['cancel', /Purchase canceled/],
    ['pending', /Your purchase is pending/],
    ['decline', /The purchase didn't go through/],
    ['unreachable', /The purchase didn't go through/],
  ] as const)('explains the store behavior %s', async (storeBehavior, expectedNotice) => {
    const billing = await openPaywall();
    billing.setBehavior(storeBehavior);

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice);
  });

  test('continues when a pending purchase is approved', async () => {
    const billing = await openPaywall('pending');
    await pressButton('Subscribe');

    await act(async () => billing.approvePendingPurchase());

    expect(queryFlagSetup()).toBeVisible();
  });
});

test.each([
  ['succeed', /Nothing to restore/],
  ['cancel', /Restore canceled/],
  ['unreachable', /Couldn't restore purchases/],
])('Restore with no purchase explains the store behavior %s', async (behavior, expectedNotice) => {
  await openPaywall(behavior);

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedNotice)).toBeVisible();
});

test('signing in to an account with Pro continues to the tapped destination', async () => {
  await renderApp({ services: await createSecondDeviceServices() });
  await pressButton('Flags');

  await pressByRole('link', /Subscribed on another device/);
  await submitEmail();
  await enterCode();

  expect(queryFlagSetup()).toBeVisible();
});
