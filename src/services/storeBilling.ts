import type {
  ApplePurchase,
  NativePurchase,
  StoreBillingModule,
} from '@/modules/store-billing/types';
import {
  getNextRenewalDate,
  isProductId,
  PRODUCT_IDS,
  type ProductId,
} from '@/src/features/subscription/products';
import type { PurchaseProof } from '@/src/types/entitlement';

import type { Billing } from './billing';
import type { Clock } from './clock';

interface Subscription {
  productId: ProductId;
  expiresAt: Date;
  proof: PurchaseProof;
}

/** `Billing` on the App Store or Google Play. With no `nativeModule`, the store is unreachable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null, clock: Clock): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) {
      throw new Error('Store unreachable: this binary has no StoreBilling native module');
    }
    return nativeModule;
  }

  // Google refunds a purchase that is not acknowledged within 3 days. A slow or failed
  // acknowledgement must not withhold a paid subscription; the next check repeats it.
  async function acknowledgePurchases(purchases: NativePurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter(needsAcknowledgement)
        .map(({ receipt }) => requireModule().acknowledgePurchase(receipt)),
    );
  }

  async function getActiveSubscription(): Promise<Subscription | undefined> {
    const purchases = await requireModule().getPurchases();
    void acknowledgePurchases(purchases);
    return findLongestSubscription(purchases, clock.getNow());
  }

  return {
    async getProducts() {
      const nativeProducts = await requireModule().getProducts(PRODUCT_IDS);
      const products = PRODUCT_IDS.flatMap((productId) => {
        const product = nativeProducts.find((candidate) => candidate.productId === productId);
        return product ? [{ ...product, productId }] : [];
      });
      if (products.length === 0) {
        throw new Error(`The store returned no product for ${PRODUCT_IDS.join(', ')}`);
      }
      return products;
    },

    async purchase(productId) {
      // Google Play treats the two products as unrelated, and would charge for both.
      const purchases = await requireModule().getPurchases();
      const existingPurchase = purchases.find(
        ({ store, productId }) => store === 'google' && isProductId(productId),
      );
      if (existingPurchase) {
        return isPending(existingPurchase) ? 'pending' : 'purchased';
      }
      return requireModule().purchase(productId);
    },

    async restore() {
      return requireModule().restore();
    },

    async getEntitlement() {
      const subscription = await getActiveSubscription();
      return {
        isPro: subscription !== undefined,
        productId: subscription?.productId ?? null,
        expiresAt: subscription?.expiresAt.toISOString() ?? null,
        lastCheckedAt: clock.getNow().toISOString(),
      };
    },

    async getPurchaseProof() {
      const subscription = await getActiveSubscription();
      return subscription?.proof ?? null;
    },

    addPurchaseListener(listener) {
      const eventSubscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => eventSubscription?.remove();
    },
  };
}

function isPending(purchase: NativePurchase): boolean {
  return purchase.store === 'google' && !purchase.isPaid;
}

function needsAcknowledgement(purchase: NativePurchase): boolean {
  return purchase.store === 'google' && purchase.isPaid && !purchase.isAcknowledged;
}

/**
 * An expiration time in the past proves nothing alone: StoreKit's cache can lack the renewal. Such
 * a purchase keeps its past `expiresAt`, so the entitlement's 3-day grace period applies.
 */
function hasEnded(purchase: NativePurchase, now: Date): boolean {
  if (purchase.store !== 'apple') return false;
  const isFinalPeriod = purchase.isAutoRenewOff || purchase.hasExpirationReason;
  return purchase.isRevoked || (isFinalPeriod && getAppleExpiryDate(purchase) <= now);
}

function findLongestSubscription(purchases: NativePurchase[], now: Date): Subscription | undefined {
  const subscriptions = purchases.flatMap((purchase) => {
    const { productId, store, receipt } = purchase;
    if (!isProductId(productId) || isPending(purchase) || hasEnded(purchase, now)) {
      return [];
    }
    const expiresAt = getExpiryDate(purchase, productId, now);
    return [{ productId, expiresAt, proof: { store, receipt } }];
  });
  return subscriptions.sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime())[0];
}

function getExpiryDate(purchase: NativePurchase, productId: ProductId, now: Date): Date {
  if (purchase.store === 'apple') {
    return getAppleExpiryDate(purchase);
  }
  // Google Play tells the device that a subscription is active, but not when it expires.
  return getNextRenewalDate(productId, new Date(purchase.purchaseTimeMs), now);
}

function getAppleExpiryDate({ expirationTimeMs, gracePeriodEndTimeMs }: ApplePurchase): Date {
  return new Date(Math.max(expirationTimeMs, gracePeriodEndTimeMs ?? 0));
}
