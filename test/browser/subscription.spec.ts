import { expect, type Page } from '@playwright/test';

import { type AccountServer, test } from './accountServer';

const EMAIL = 'learner@example.com';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

async function setUpDevice(accountServer: AccountServer) {
  const page = await accountServer.openDevice();
  await page.goto('/');
  await getButton(page, 'Next').tap();
  await getButton(page, 'Next').tap();
  await getButton(page, 'Not now').tap();
  return page;
}

async function completeSignIn(page: Page, accountServer: AccountServer) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(EMAIL);
  await getButton(page, 'Send code').tap();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(accountServer.getLatestCode(EMAIL));
}

test('a subscription bought on one device unlocks a second', async ({ accountServer }) => {
  const firstDevice = await setUpDevice(accountServer);
  await getButton(firstDevice, 'Flags').tap();
  await firstDevice.getByRole('button', { name: 'Subscribe', exact: true }).tap();
  await firstDevice.getByRole('heading', { name: 'Flags' }).waitFor();
  await getButton(firstDevice, 'Back').tap();
  await firstDevice.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(firstDevice, 'Sign in').tap();
  const purchaseResponse = firstDevice.waitForResponse(
    (response) => response.url().endsWith('/entitlement') && response.request().method() === 'POST',
  );
  await completeSignIn(firstDevice, accountServer);
  expect((await purchaseResponse).status()).toBe(200);

  // An address gets one code a minute.
  accountServer.advanceClock(60_000);
  const secondDevice = await setUpDevice(accountServer);
  await getButton(secondDevice, 'Flags').tap();
  await expect(secondDevice.getByText('Flag quizzes are part of Pro.')).toBeVisible();
  await secondDevice.getByRole('link', { name: 'Sign in' }).tap();
  await completeSignIn(secondDevice, accountServer);

  await expect(secondDevice.getByRole('heading', { name: 'Flags' })).toBeVisible();
});
