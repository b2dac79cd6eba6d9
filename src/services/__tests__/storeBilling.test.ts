import type { NativePurchase } from '@/modules/store-billing/types';
import { applePurchase, createModuleStub, googlePurchase } from '@/test/helpers/storeBillingModule';

import { createStoreBilling } from '../storeBilling';

const MONTHLY = 'terrapin_pro_monthly';
const YEARLY = 'terrapin_pro_yearly';
const NOW = new Date('2027-01-08T12:00');
const clock = { getNow: () => NOW };

const unacknowledgedPurchase = { ...googlePurchase, isAcknowledged: false };
const pendingPurchase = { ...unacknowledgedPurchase, isPaid: false };

function createBilling(purchases: NativePurchase[] = []) {
  const nativeModule = createModuleStub(purchases);
  return { nativeModule, billing: createStoreBilling(nativeModule, clock) };
}

describe('getProducts', () => {
  test('lists the yearly product first', async () => {
    const { billing, nativeModule } = createBilling();
    const monthlyProduct = { productId: MONTHLY, title: 'Monatlich', localizedPrice: '2,99 €' };
    const yearlyProduct = { productId: YEARLY, title: 'Jährlich', localizedPrice: '19,99 €' };
    nativeModule.getProducts.mockResolvedValue([monthlyProduct, yearlyProduct]);

    expect(await billing.getProducts()).toEqual([yearlyProduct, monthlyProduct]);
  });

  test('rejects when the store sells no product', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('The store returned no product');
  });
});

describe('purchase', () => {
  test.each(['purchased', 'canceled', 'pending'])('returns the store result %s', async (result) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockResolvedValue(result);

    expect(await billing.purchase(YEARLY)).toBe(result);
  });

  test.each([
    ['purchased', googlePurchase],
    ['pending', pendingPurchase],
  ])('does not sell a second subscription when one is %s', async (expectedResult, purchase) => {
    const { billing, nativeModule } = createBilling([purchase]);

    expect(await billing.purchase(YEARLY)).toBe(expectedResult);
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  test('sells a subscription after an Apple purchase has expired', async () => {
    const { billing, nativeModule } = createBilling([{ ...applePurchase, expirationTimeMs: 0 }]);

    await billing.purchase(YEARLY);

    expect(nativeModule.purchase).toHaveBeenCalledWith(YEARLY);
  });
});

describe('getEntitlement', () => {
  test.each([
    ['no purchase', []],
    ['a pending purchase', [pendingPurchase]],
    ['an unknown productId', [{ ...applePurchase, productId: 'other_product' }]],
  ])('is not Pro with %s', async (_title, purchases) => {
    const { billing } = createBilling(purchases);

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, expiresAt: null });
  });

  test('uses the expiration time of an Apple purchase', async () => {
    const { billing } = createBilling([applePurchase]);

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      productId: MONTHLY,
      expiresAt: '2027-02-01T00:00:00.000Z',
      lastCheckedAt: NOW.toISOString(),
    });
  });

  test("extends expiresAt to the end of Apple's billing grace period", async () => {
    const gracePeriodEndTimeMs = Date.parse('2027-02-17T00:00Z');
    const { billing } = createBilling([{ ...applePurchase, gracePeriodEndTimeMs }]);

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-17T00:00:00.000Z');
  });

  test('sets expiresAt of a Google purchase to the next renewal date', async () => {
    const { billing } = createBilling([googlePurchase]);

    const { expiresAt } = await billing.getEntitlement();

    expect(expiresAt).toBe(new Date('2027-01-20T09:00').toISOString());
  });

  test('selects the subscription that expires last', async () => {
    const { billing } = createBilling([googlePurchase, { ...googlePurchase, productId: YEARLY }]);

    expect((await billing.getEntitlement()).productId).toBe(YEARLY);
  });

  test('acknowledges a paid Google purchase', async () => {
    const { billing, nativeModule } = createBilling([unacknowledgedPurchase]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test.each([
    ['a pending', pendingPurchase],
    ['an acknowledged', googlePurchase],
    ['an Apple', applePurchase],
  ])('does not acknowledge %s purchase', async (_title, purchase) => {
    const { billing, nativeModule } = createBilling([purchase]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is Pro when the acknowledgement fails', async () => {
    const { billing, nativeModule } = createBilling([unacknowledgedPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  test('is Pro while the acknowledgement is in flight', async () => {
    const { billing, nativeModule } = createBilling([unacknowledgedPurchase]);
    nativeModule.acknowledgePurchase.mockReturnValue(new Promise(() => {}));

    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  test('rejects when the store query fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

describe('getPurchaseProof', () => {
  test('returns the store and receipt of the active subscription', async () => {
    const { billing } = createBilling([googlePurchase]);

    expect(await billing.getPurchaseProof()).toEqual({
      store: 'google',
      receipt: 'purchase-token',
    });
  });

  test('returns null for a pending purchase', async () => {
    const { billing } = createBilling([pendingPurchase]);

    expect(await billing.getPurchaseProof()).toBeNull();
  });
});

describe('without the native module', () => {
  const billing = createStoreBilling(null, clock);

  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement', 'getPurchaseProof'] as const)(
    '%s rejects as unreachable',
    async (methodName) => {
      await expect(billing[methodName](YEARLY)).rejects.toThrow('Store unreachable');
    },
  );

  test('a purchase listener can be added and removed', () => {
    const removeListener = billing.addPurchaseListener(jest.fn());

    expect(removeListener).not.toThrow();
  });
});
