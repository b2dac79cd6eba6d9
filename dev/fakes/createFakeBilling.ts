import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNextRenewalDate, type ProductId } from '@/src/features/subscription/products';
import type { Billing, Product } from '@/src/services/billing';
import type { Clock } from '@/src/services/clock';

/** `slow` and `unreachable` apply to every call; the others choose the result of a purchase. */
export const FAKE_BILLING_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'decline',
  'slow',
  'unreachable',
] as const;

export const SLOW_RESPONSE_MS = 4_000;

const PRODUCTS: Product[] = [
  { productId: 'terrapin_pro_yearly', title: 'Yearly', localizedPrice: '$19.99' },
  { productId: 'terrapin_pro_monthly', title: 'Monthly', localizedPrice: '$2.99' },
];

type FakeBillingBehavior = (typeof FAKE_BILLING_BEHAVIORS)[number];

interface FakePurchase {
  id: string;
  productId: ProductId;
  expirationTimeMs: number;
  status: 'active' | 'pending' | 'restorable';
}

interface FakeBillingState {
  behavior: FakeBillingBehavior;
  purchase: FakePurchase | null;
}

export interface FakeBilling extends Billing {
  /** JSON-serializable, so that the dev entry can display and persist it. */
  state: StoreApi<FakeBillingState>;
  setBehavior: (behavior: FakeBillingBehavior) => void;
  /** `true` starts a yearly subscription outside the app; `false` refunds the purchase. */
  setPro: (isPro: boolean) => void;
  /** Adds a subscription that only `restore` reveals, as after a reinstall. */
  addRestorablePurchase: () => void;
  approvePendingPurchase: () => void;
}

/** A store whose subscriptions never renew: one expires when `clock` passes its first period. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({ behavior: 'succeed', purchase: null }));
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function simulateConnection(): Promise<void> {
    const { behavior } = state.getState();
    if (behavior === 'unreachable') {
      throw new Error('Store unreachable');
    }
    if (behavior === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  function addPurchase(productId: ProductId, status: FakePurchase['status']): void {
    const id = Math.random().toString(36).slice(2);
    const now = clock.getNow();
    const expirationTimeMs = getNextRenewalDate(productId, now, now).getTime();
    state.setState({ purchase: { id, productId, expirationTimeMs, status } });
  }

  function activatePurchase(requiredStatus: FakePurchase['status']): void {
    const { purchase } = state.getState();
    if (purchase?.status === requiredStatus) {
      state.setState({ purchase: { ...purchase, status: 'active' } });
    }
  }

  // Reads before the delay, so a slow response can be out of date when it arrives.
  async function getActivePurchase(): Promise<FakePurchase | null> {
    const { purchase } = state.getState();
    await simulateConnection();
    const isActive =
      purchase?.status === 'active' && purchase.expirationTimeMs > clock.getNow().getTime();
    return isActive ? purchase : null;
  }

  return {
    async getProducts() {
      await simulateConnection();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateConnection();
      switch (state.getState().behavior) {
        case 'cancel':
          return 'canceled';
        case 'decline':
          throw new Error(`Payment declined for productId ${productId}`);
        case 'pending':
          addPurchase(productId, 'pending');
          return 'pending';
        default:
          addPurchase(productId, 'active');
          return 'purchased';
      }
    },
    async restore() {
      await simulateConnection();
      if (state.getState().behavior === 'cancel') {
        return 'canceled';
      }
      activatePurchase('restorable');
      return 'completed';
    },
    async getEntitlement() {
      const purchase = await getActivePurchase();
      return {
        isPro: purchase !== null,
        productId: purchase && purchase.productId,
        expiresAt: purchase && new Date(purchase.expirationTimeMs).toISOString(),
        lastCheckedAt: clock.getNow().toISOString(),
      };
    },
    async getPurchaseProof() {
      const purchase = await getActivePurchase();
      if (!purchase) {
        return null;
      }
      // The dev server's fake purchase verifier parses this format.
      const receipt = `fake:${purchase.id}:${purchase.productId}:${purchase.expirationTimeMs}`;
      return { store: 'apple', receipt };
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    state,
    setBehavior(behavior) {
      state.setState({ behavior });
    },
    setPro(isPro) {
      if (isPro) {
        addPurchase('terrapin_pro_yearly', 'active');
      } else {
        state.setState({ purchase: null });
      }
      notifyListeners();
    },
    addRestorablePurchase() {
      addPurchase('terrapin_pro_yearly', 'restorable');
      notifyListeners();
    },
    approvePendingPurchase() {
      activatePurchase('pending');
      notifyListeners();
    },
  };
}
