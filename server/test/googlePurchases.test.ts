import { DAY_MS } from '@/server/src/time';

import { NOT_PRO, OTHER_EMAIL } from './helpers/apiClient';
import { setUpGoogleAccount } from './helpers/googleAccount';
import { createLineItem, PURCHASE_TOKEN } from './helpers/mockGooglePlay';

const INVALID_PURCHASE = { status: 422, body: { code: 'invalid_purchase' } };
const UPGRADE_TOKEN = 'qrstuvwxyzabcdef.AO-J1Oy_upgrade';
const UPGRADE = {
  linkedPurchaseToken: PURCHASE_TOKEN,
  lineItems: [createLineItem(365, 'terrapin_pro_yearly')],
};

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'state %s gives Pro until expiryTime',
  async (state) => {
    const { api, token, googlePlay } = await setUpGoogleAccount();
    const lineItem = createLineItem(7);
    googlePlay.setSubscription(PURCHASE_TOKEN, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [lineItem],
    });

    const { body } = await api.submitPurchase(token, 'google', PURCHASE_TOKEN);

    expect(body).toEqual({
      isPro: true,
      productId: lineItem.productId,
      expiresAt: lineItem.expiryTime,
    });
  },
);

test.each([
  ['is pending', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
  ['is on hold', { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }],
  ['is paused', { subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' }],
  ['was revoked', { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }],
  ['is past its expiryTime', { lineItems: [createLineItem(-1)] }],
  ['is for another product', { lineItems: [createLineItem(30, 'other_product')] }],
])('a subscription that %s grants nothing', async (_title, overrides) => {
  const { api, token, googlePlay } = await setUpGoogleAccount();
  googlePlay.setSubscription(PURCHASE_TOKEN, overrides);

  expect(await api.submitPurchase(token, 'google', PURCHASE_TOKEN)).toMatchObject(INVALID_PURCHASE);
  expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);
});

test.each([
  [400, 'invalid', 422],
  [400, 'purchaseTokenDoesNotMatchPackageName', 422],
  [404, 'purchaseTokenNotFound', 422],
  [410, 'purchaseTokenNoLongerValid', 422],
  [401, 'permissionDenied', 503],
  [404, 'applicationNotFound', 503],
  [500, 'backendError', 503],
])('store error %i %s gives %i and grants nothing', async (storeStatus, reason, expectedStatus) => {
  const { api, token, googlePlay } = await setUpGoogleAccount();
  googlePlay.setError(PURCHASE_TOKEN, storeStatus, reason);

  expect((await api.submitPurchase(token, 'google', PURCHASE_TOKEN)).status).toBe(expectedStatus);
  expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);
});

test('the OAuth access token is reused', async () => {
  const { api, token, googlePlay } = await setUpGoogleAccount();

  await api.submitPurchase(token, 'google', PURCHASE_TOKEN);
  await api.submitPurchase(token, 'google', PURCHASE_TOKEN);

  expect(googlePlay.requestCounts).toEqual({ accessToken: 1, subscription: 2 });
});

describe('a plan change', () => {
  test('that is deferred keeps the current product', async () => {
    const { api, token, googlePlay } = await setUpGoogleAccount();
    googlePlay.setSubscription(UPGRADE_TOKEN, {
      lineItems: [{ productId: 'terrapin_pro_yearly' }, createLineItem(10)],
    });

    const { body } = await api.submitPurchase(token, 'google', UPGRADE_TOKEN);

    expect(body.productId).toBe('terrapin_pro_monthly');
  });

  test('ends the linked purchase, even if that is submitted again', async () => {
    const { api, token, googlePlay, advanceClock } = await setUpGoogleAccount();
    googlePlay.setSubscription(UPGRADE_TOKEN, UPGRADE);
    for (const purchaseToken of [PURCHASE_TOKEN, UPGRADE_TOKEN, PURCHASE_TOKEN]) {
      await api.submitPurchase(token, 'google', purchaseToken);
    }

    googlePlay.setSubscription(UPGRADE_TOKEN, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    advanceClock(DAY_MS);

    expect((await api.getEntitlement(token)).body).toEqual(NOT_PRO);
  });

  test.each([
    ['new', PURCHASE_TOKEN, UPGRADE_TOKEN],
    ['linked', UPGRADE_TOKEN, PURCHASE_TOKEN],
  ])(
    'does not let another account claim the %s token',
    async (_title, ownReceipt, otherReceipt) => {
      const { api, token, googlePlay, signIn } = await setUpGoogleAccount();
      googlePlay.setSubscription(UPGRADE_TOKEN, UPGRADE);
      await api.submitPurchase(token, 'google', ownReceipt);
      const otherToken = await signIn(OTHER_EMAIL);

      expect((await api.submitPurchase(otherToken, 'google', otherReceipt)).status).toBe(409);
      expect((await api.getEntitlement(otherToken)).body).toEqual(NOT_PRO);
    },
  );
});
