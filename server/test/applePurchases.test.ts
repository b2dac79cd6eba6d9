import { DAY_MS } from '@/server/src/time';

import { EMAIL, NOT_PRO, OTHER_EMAIL } from './helpers/apiClient';
import { createCertificateChain } from './helpers/certificateChain';
import { APPLE_STATUS, startMockAppStore, TRANSACTION } from './helpers/mockAppStore';
import { startTestServer } from './helpers/testServer';

const YESTERDAY = Date.now() - DAY_MS;
const REJECTED = { status: 422, entitlement: NOT_PRO };

async function setUpAppleAccount() {
  const appStore = await startMockAppStore();
  const server = await startTestServer({ verifiers: { apple: appStore.verifier } });
  const token = await server.signIn(EMAIL);

  async function submitReceipt(receipt: string) {
    const { status } = await server.api.submitPurchase(token, 'apple', receipt);
    return { status, entitlement: (await server.api.getEntitlement(token)).body };
  }

  return { ...server, appStore, token, submitReceipt, receipt: await appStore.signTransaction() };
}

function encodeJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('the receipt', () => {
  test('of an active subscription gives Pro until expiresDate', async () => {
    const { submitReceipt, receipt } = await setUpAppleAccount();

    expect((await submitReceipt(receipt)).entitlement).toEqual({
      isPro: true,
      productId: 'terrapin_pro_monthly',
      expiresAt: new Date(TRANSACTION.expiresDate).toISOString(),
    });
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another environment', { environment: 'Sandbox' }],
    ['a product without an expiry', { expiresDate: undefined }],
  ])('of %s grants nothing', async (_title, overrides) => {
    const { submitReceipt, appStore } = await setUpAppleAccount();

    expect(await submitReceipt(await appStore.signTransaction(overrides))).toEqual(REJECTED);
  });

  test('signed under another root grants nothing', async () => {
    const { submitReceipt } = await setUpAppleAccount();
    const otherChain = await createCertificateChain();

    expect(await submitReceipt(await otherChain.signPayload(TRANSACTION))).toEqual(REJECTED);
  });

  test('with an altered payload grants nothing', async () => {
    const { submitReceipt, receipt } = await setUpAppleAccount();
    const [header, , signature] = receipt.split('.');
    const payload = encodeJson({ ...TRANSACTION, productId: 'terrapin_pro_yearly' });

    expect(await submitReceipt(`${header}.${payload}.${signature}`)).toEqual(REJECTED);
  });

  test('with the algorithm "none" grants nothing', async () => {
    const { submitReceipt, receipt } = await setUpAppleAccount();
    const [header, payload] = receipt.split('.');
    const { x5c } = JSON.parse(Buffer.from(header, 'base64url').toString());

    expect(await submitReceipt(`${encodeJson({ alg: 'none', x5c })}.${payload}.`)).toEqual(
      REJECTED,
    );
  });

  test('that is not a JWS grants nothing', async () => {
    const { submitReceipt } = await setUpAppleAccount();

    expect(await submitReceipt('not-a-jws')).toEqual(REJECTED);
  });

  test('of a renewal cannot be claimed by another account', async () => {
    const { api, appStore, signIn, submitReceipt, receipt } = await setUpAppleAccount();
    await submitReceipt(receipt);
    const renewal = await appStore.signTransaction({ transactionId: '2000000000000003' });

    expect((await api.submitPurchase(await signIn(OTHER_EMAIL), 'apple', renewal)).status).toBe(
      409,
    );
  });
});

describe('the current status', () => {
  test.each([
    ['refunded', APPLE_STATUS.revoked, { revocationDate: YESTERDAY }],
    ['active with a revocationDate', APPLE_STATUS.active, { revocationDate: YESTERDAY }],
    ['expired', APPLE_STATUS.expired, { expiresDate: YESTERDAY }],
    ['in billing retry', APPLE_STATUS.billingRetry, {}],
  ])(
    '%s grants nothing for a validly signed earlier receipt',
    async (_title, status, transaction) => {
      const { appStore, submitReceipt, receipt } = await setUpAppleAccount();
      await appStore.setSubscription(status, transaction);

      expect(await submitReceipt(receipt)).toEqual(REJECTED);
    },
  );

  test('in a grace period gives Pro until that ends', async () => {
    const { appStore, submitReceipt, receipt } = await setUpAppleAccount();
    const gracePeriodEnd = new Date(Date.now() + 15 * DAY_MS);
    await appStore.setSubscription(
      APPLE_STATUS.gracePeriod,
      { expiresDate: YESTERDAY },
      { gracePeriodExpiresDate: gracePeriodEnd.getTime() },
    );

    expect((await submitReceipt(receipt)).entitlement.expiresAt).toBe(gracePeriodEnd.toISOString());
  });

  test('brings a renewal without a new receipt', async () => {
    const { api, token, appStore, submitReceipt, receipt, advanceClock } =
      await setUpAppleAccount();
    await submitReceipt(receipt);
    const renewedExpiry = new Date(Date.now() + 60 * DAY_MS);
    await appStore.setSubscription(APPLE_STATUS.active, { expiresDate: renewedExpiry.getTime() });
    advanceClock(31 * DAY_MS);

    expect((await api.getEntitlement(token)).body.expiresAt).toBe(renewedExpiry.toISOString());
  });
});

test.each([
  ['TransactionIdNotFound', 422, 404, { errorCode: 4040010 }],
  ['a retryable 404', 503, 404, { errorCode: 4040006 }],
  ['rejected credentials', 503, 401, 'Unauthenticated'],
  ['an unexpected body', 503, 200, '<html>'],
])('a response with %s gives %i and grants nothing', async (_title, status, storeStatus, body) => {
  const { appStore, submitReceipt, receipt } = await setUpAppleAccount();
  appStore.setResponse(storeStatus, body);

  expect(await submitReceipt(receipt)).toEqual({ status, entitlement: NOT_PRO });
});
