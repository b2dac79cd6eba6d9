import { act, screen } from '@testing-library/react-native';

import { progressRecord } from '@/src/storage/records';
import { returnToForeground } from '@/test/helpers/device';
import { countLockedModes } from '@/test/helpers/home';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerQuestions, finishSession } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const PRO_MODE_COUNT = 3;

test('a slow store does not delay Home, which uses the cached entitlement', async () => {
  const { services, relaunchApp } = await renderApp({ isPro: true });
  services.billing.setBehavior('slow');

  await relaunchApp();

  expect(countLockedModes()).toBe(0);
});

test('a purchase made outside the app unlocks the modes', async () => {
  const { services } = await renderApp();

  await act(async () => services.billing.setPro(true));

  expect(countLockedModes()).toBe(0);
});

test('a refund locks the modes', async () => {
  const { services } = await renderApp({ isPro: true });

  await act(async () => services.billing.setPro(false));

  expect(countLockedModes()).toBe(PRO_MODE_COUNT);
});

test('a return to the foreground detects an expiry', async () => {
  const { services } = await renderApp({ isPro: true });
  services.clock.advance({ years: 1, days: 1 });

  await returnToForeground();

  expect(countLockedModes()).toBe(PRO_MODE_COUNT);
});

test('a reconnect detects an expiry', async () => {
  const { services } = await renderApp({ isPro: true });
  services.network.disconnect();
  services.clock.advance({ years: 1, days: 1 });

  await act(async () => services.network.reconnect());

  expect(countLockedModes()).toBe(PRO_MODE_COUNT);
});

test.each([
  [0, 0],
  [PRO_MODE_COUNT, 1],
])('offline, %i modes are locked 3 days and %i s after expiresAt', async (expected, seconds) => {
  const { services, relaunchApp } = await renderApp({ isPro: true });
  services.network.disconnect();
  services.clock.advance({ years: 1, days: 3, seconds });

  await relaunchApp();

  expect(countLockedModes()).toBe(expected);
});

describe('an expiry during a quiz', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ isPro: true });
    await pressButton('Flags');
    await pressByRole('radio', '10');
    await pressButton('Start 10 questions');
    await answerQuestions([true]);
    app.services.clock.advance({ years: 1, days: 4 });
    await returnToForeground();
    await finishSession();
  });

  test('does not interrupt it', () => {
    expect(screen.getByText('Perfect!')).toBeVisible();
  });

  test('keeps its progress', async () => {
    expect(Object.keys((await app.readRecord(progressRecord)).items)).toHaveLength(10);
  });
});
