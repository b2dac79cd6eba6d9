import { screen } from '@testing-library/react-native';

import { returnToForeground } from '@/test/helpers/device';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';
import { signIn } from '@/test/helpers/signIn';
import { EMAIL } from '@/test/helpers/subscriptionStores';

async function renderSignedInApp(options = {}) {
  const app = await renderApp(options);
  await signIn();
  return app;
}

test('the learner stays signed in after a relaunch', async () => {
  const { relaunchApp } = await renderSignedInApp();

  await relaunchApp();
  await openTab('Settings');

  expect(screen.getByText(EMAIL)).toBeVisible();
});

test('Sign out returns to the signed-out state', async () => {
  await renderSignedInApp();

  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: /^Sign in/ })).toBeVisible();
});

test('a 401 tells the learner to sign in again', async () => {
  const { services } = await renderSignedInApp();
  services.accountApi.setFailure('unauthorized');

  await returnToForeground();

  expect(screen.getByText(/You were signed out/)).toBeVisible();
});

test('a 409 tells the learner that another account has the purchase', async () => {
  await renderSignedInApp({ isPro: true });
  await pressButton('Sign out');

  await signIn('other@example.com');

  expect(screen.getByText(/linked to another account/)).toBeVisible();
});

test('confirming Delete account deletes it on the server', async () => {
  const { services } = await renderSignedInApp();
  const deleteAccount = jest.spyOn(services.accountApi, 'deleteAccount');

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(deleteAccount).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(EMAIL)).toBeNull();
});

test('canceling Delete account keeps the account', async () => {
  await renderSignedInApp();

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(screen.getByText(EMAIL)).toBeVisible();
});

test('a failed deletion is reported and leaves the learner signed in', async () => {
  const { services } = await renderSignedInApp();
  services.accountApi.setFailure('unavailable');

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(screen.getByText("Couldn't delete your account, try again")).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeVisible();
});
