import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/src/time';

import { EMAIL, NOT_PRO, OTHER_EMAIL } from './helpers/apiClient';
import { setUpGoogleAccount } from './helpers/googleAccount';
import { createLineItem, PURCHASE_TOKEN } from './helpers/mockGooglePlay';
import { startTestServer } from './helpers/testServer';

async function setUpSubscriber(remainingDays = 30) {
  const account = await setUpGoogleAccount();
  account.googlePlay.setSubscription(PURCHASE_TOKEN, {
    lineItems: [createLineItem(remainingDays)],
  });
  const { body } = await account.api.submitPurchase(account.token, 'google', PURCHASE_TOKEN);
  expect(body.isPro).toBe(true);
  return { ...account, entitlement: body };
}

describe('ownership', () => {
  test('a second device gets the entitlement', async () => {
    const { api, signIn, advanceClock, entitlement } = await setUpSubscriber();
    advanceClock(MINUTE_MS);

    expect((await api.getEntitlement(await signIn(EMAIL))).body).toEqual(entitlement);
  });

  test('the owner can submit a purchase again', async () => {
    const { api, token, entitlement } = await setUpSubscriber();

    expect((await api.submitPurchase(token, 'google', PURCHASE_TOKEN)).body).toEqual(entitlement);
  });

  test('another account gets 409 and no entitlement', async () => {
    const { api, signIn } = await setUpSubscriber();
    const otherToken = await signIn(OTHER_EMAIL);

    const response = await api.submitPurchase(otherToken, 'google', PURCHASE_TOKEN);

    expect(response).toMatchObject({ status: 409, body: { code: 'purchase_claimed' } });
    expect((await api.getEntitlement(otherToken)).body).toEqual(NOT_PRO);
  });

  test('deleting the account releases its purchase', async () => {
    const { api, token, signIn, entitlement } = await setUpSubscriber();
    await api.deleteAccount(token);

    const { body } = await api.submitPurchase(await signIn(OTHER_EMAIL), 'google', PURCHASE_TOKEN);

    expect(body).toEqual(entitlement);
  });

  test('a shorter second purchase does not shorten the entitlement', async () => {
    const { api, token, googlePlay, entitlement } = await setUpSubscriber();
    googlePlay.setSubscription('second-token', { lineItems: [createLineItem(5)] });

    expect((await api.submitPurchase(token, 'google', 'second-token')).body).toEqual(entitlement);
  });

  test.each(['apple', 'google'])('nothing is granted without %s credentials', async (store) => {
    const { api, signIn } = await startTestServer();
    const token = await signIn(EMAIL);
    const receipt = `fake:1:terrapin_pro_monthly:${Date.now() + DAY_MS}`;

    expect(await api.submitPurchase(token, store, receipt)).toMatchObject({ status: 503 });
    expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);
  });
});

describe('re-checks', () => {
  test('an entitlement checked within a day needs no store request', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    advanceClock(DAY_MS - 1);

    await api.getEntitlement(token);

    expect(googlePlay.requestCounts.subscription).toBe(1);
  });

  test('a refund arrives after a day', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    googlePlay.setSubscription(PURCHASE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    advanceClock(DAY_MS);

    expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);
  });

  test('a renewal arrives when the entitlement lapses', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber(0.5);
    const renewedItem = createLineItem(30);
    googlePlay.setSubscription(PURCHASE_TOKEN, { lineItems: [renewedItem] });
    advanceClock(13 * HOUR_MS);

    expect((await api.getEntitlement(token)).body.expiresAt).toBe(renewedItem.expiryTime);
  });

  test('a subscription that recovers after a lapse gives Pro again', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    advanceClock(31 * DAY_MS);
    expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);

    googlePlay.setSubscription(PURCHASE_TOKEN, { lineItems: [createLineItem(60)] });
    advanceClock(MINUTE_MS);

    expect((await api.getEntitlement(token)).body.isPro).toBe(true);
  });

  test('a lapsed entitlement is re-checked at most once a minute', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    advanceClock(31 * DAY_MS);

    await api.getEntitlement(token);
    await api.getEntitlement(token);

    expect(googlePlay.requestCounts.subscription).toBe(2);
  });
});

describe('a store outage', () => {
  test('keeps the stored entitlement', async () => {
    const { api, token, googlePlay, advanceClock, entitlement } = await setUpSubscriber();
    googlePlay.setError(PURCHASE_TOKEN, 503, 'backendError');
    advanceClock(2 * DAY_MS);

    expect((await api.getEntitlement(token)).body).toEqual(entitlement);
  });

  test('is retried at most once a minute', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    googlePlay.setError(PURCHASE_TOKEN, 503, 'backendError');
    advanceClock(2 * DAY_MS);

    await api.getEntitlement(token);
    await api.getEntitlement(token);

    expect(googlePlay.requestCounts.subscription).toBe(2);
  });

  test('at the renewal date gives 503 instead of ending Pro', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpSubscriber();
    googlePlay.setError(PURCHASE_TOKEN, 503, 'backendError');
    advanceClock(31 * DAY_MS);

    expect(await api.getEntitlement(token)).toMatchObject({ status: 503 });
  });
});
