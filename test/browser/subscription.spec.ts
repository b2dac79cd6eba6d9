import { expect, type Page } from '@playwright/test';

import { type AccountServer, test } from './accountServer';
import { completeOnboarding, openTab, tapButton } from './interactions';

const EMAIL = 'learner@example.com';

async function setUpDevice(accountServer: AccountServer) {
  const page = await accountServer.openDevice();
  await page.goto('/');
  await completeOnboarding(page);
  return page;
}

async function completeSignIn(page: Page, accountServer: AccountServer) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(EMAIL);
  await tapButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(accountServer.getLatestCode(EMAIL));
}

test('a subscription bought on one device unlocks a second', async ({ accountServer }) => {
  const firstDevice = await setUpDevice(accountServer);
  await tapButton(firstDevice, /^Flags/);
  await tapButton(firstDevice, 'Subscribe');
  await firstDevice.getByRole('heading', { name: 'Flags' }).waitFor();
  await tapButton(firstDevice, 'Back');
  await openTab(firstDevice, 'Settings');
  await tapButton(firstDevice, /^Sign in/);
  const purchaseResponse = firstDevice.waitForResponse(
    (response) => response.url().endsWith('/entitlement') && response.request().method() === 'POST',
  );
  await completeSignIn(firstDevice, accountServer);
  expect((await purchaseResponse).status()).toBe(200);

  // An address gets one code a minute.
  accountServer.advanceClock(60_000);
  const secondDevice = await setUpDevice(accountServer);
  await tapButton(secondDevice, /^Flags/);
  await expect(secondDevice.getByText('Flag quizzes are part of Pro.')).toBeVisible();
  await secondDevice.getByRole('link', { name: 'Sign in' }).tap();
  await completeSignIn(secondDevice, accountServer);

  await expect(secondDevice.getByRole('heading', { name: 'Flags' })).toBeVisible();
});
