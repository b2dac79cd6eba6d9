// The app's tests use a fake AccountApi. These run its HTTP client against the real server.
import { createHttpAccountApi } from '@/src/services/httpAccountApi';

import { EMAIL, OTHER_EMAIL } from './helpers/apiClient';
import { setUpGoogleAccount } from './helpers/googleAccount';
import { PURCHASE_TOKEN } from './helpers/mockGooglePlay';

const PURCHASE_PROOF = { store: 'google', receipt: PURCHASE_TOKEN } as const;

async function setUpAppClient() {
  const account = await setUpGoogleAccount();
  return { ...account, client: createHttpAccountApi(account.url, { getNow: () => new Date() }) };
}

test('submitPurchase returns the entitlement', async () => {
  const { client, token } = await setUpAppClient();

  expect(await client.submitPurchase(token, PURCHASE_PROOF)).toMatchObject({ isPro: true });
});

test("submitPurchase reports another account's purchase", async () => {
  const { client, token, signIn } = await setUpAppClient();
  await client.submitPurchase(await signIn(OTHER_EMAIL), PURCHASE_PROOF);

  await expect(client.submitPurchase(token, PURCHASE_PROOF)).rejects.toMatchObject({
    code: 'purchase_claimed',
  });
});

test('requestCode reports Retry-After', async () => {
  const { client } = await setUpAppClient();

  await expect(client.requestCode(EMAIL)).rejects.toMatchObject({ retryAfterSeconds: 60 });
});

test.each(['signOut', 'deleteAccount'] as const)('%s revokes the token', async (method) => {
  const { client, token } = await setUpAppClient();

  await client[method](token);

  await expect(client.getEntitlement(token)).rejects.toMatchObject({ code: 'unauthorized' });
});
