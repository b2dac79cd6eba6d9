import { flushWrites } from '@/test/helpers/stores';
import { delayNextResponse, launchDevice } from '@/test/helpers/subscriptionStores';

const PRODUCT_ID = 'terrapin_pro_monthly';

async function launchSubscribedDevice() {
  const device = await launchDevice();
  await device.getSubscription().purchaseProduct(PRODUCT_ID);
  await flushWrites();
  return device;
}

describe('checkEntitlements', () => {
  test('removes Pro after a refund', async () => {
    const { services, getSubscription, isPro } = await launchSubscribedDevice();
    services.billing.setPro(false);

    await getSubscription().checkEntitlements();

    expect(isPro()).toBe(false);
  });

  test('gives no grace period when the store confirms the expiry', async () => {
    const { services, getSubscription, isPro } = await launchSubscribedDevice();
    services.clock.advance({ months: 1, seconds: 1 });

    await getSubscription().checkEntitlements();

    expect(isPro()).toBe(false);
  });

  describe.each([
    ['the device is offline', ({ network }) => network.disconnect()],
    ['the store is unreachable', ({ billing }) => billing.setBehavior('unreachable')],
  ])('at a launch when %s', (_title, preventCheck) => {
    test.each([
      [true, 0],
      [false, 1],
    ])('isPro is %s at 3 days and %i s after expiresAt', async (expectedIsPro, seconds) => {
      const { services } = await launchSubscribedDevice();
      preventCheck(services);
      services.clock.advance({ months: 1, days: 3, seconds });

      const { isPro } = await launchDevice(services);

      expect(isPro()).toBe(expectedIsPro);
    });
  });

  test('discards a slow response that predates a purchase', async () => {
    const { services, getSubscription, isPro } = await launchDevice();
    const deliverResponse = delayNextResponse(services.billing, 'getEntitlement');
    void getSubscription().checkEntitlements();
    await flushWrites();

    await getSubscription().purchaseProduct(PRODUCT_ID);
    await deliverResponse();

    expect(isPro()).toBe(true);
  });

  test('logs a failed check', async () => {
    const { services, getSubscription, getLogEntries } = await launchDevice();
    services.billing.setBehavior('unreachable');

    await getSubscription().checkEntitlements();

    expect(getLogEntries()).toMatchObject([{ kind: 'error', name: 'checkStoreEntitlement' }]);
  });
});

describe('purchaseProduct', () => {
  test('ignores a second call while the first is running', async () => {
    const { purchaseProduct } = (await launchDevice()).getSubscription();

    const outcomes = await Promise.all([purchaseProduct(PRODUCT_ID), purchaseProduct(PRODUCT_ID)]);

    expect(outcomes).toEqual(['purchased', null]);
  });

  test('returns pending when the check after a payment fails', async () => {
    const { services, getSubscription } = await launchDevice();
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('timeout'));

    expect(await getSubscription().purchaseProduct(PRODUCT_ID)).toBe('pending');
  });
});

describe('restorePurchases', () => {
  test('returns failed, not notFound, when the check after it fails', async () => {
    const { services, getSubscription } = await launchDevice();
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('timeout'));

    expect(await getSubscription().restorePurchases()).toBe('failed');
  });
});
