import { createStore, type StoreApi } from 'zustand/vanilla';

import { isEntitlementValid } from '@/src/features/entitlement/validity';
import type { ProductId } from '@/src/features/subscription/products';
import type { PurchaseResult } from '@/src/services/billing';
import type { Services } from '@/src/services/services';
import type { Entitlement } from '@/src/types/entitlement';

import type { AccountState } from './accountStore';
import type { DiagnosticsState } from './diagnosticsStore';
import type { EntitlementState } from './entitlementStore';

export type PurchaseOutcome = PurchaseResult | 'failed';
export type RestoreOutcome = 'restored' | 'notFound' | 'canceled' | 'failed';

type StoreOperation = 'purchase' | 'restore';

export interface SubscriptionState {
  /** While this is set, `purchaseProduct` and `restorePurchases` do nothing and return null. */
  activeOperation: StoreOperation | null;
  /** Refreshes the store's and the account's entitlements. Never rejects. */
  checkEntitlements: () => Promise<void>;
  purchaseProduct: (productId: ProductId) => Promise<PurchaseOutcome | null>;
  restorePurchases: () => Promise<RestoreOutcome | null>;
}

interface Dependencies {
  account: StoreApi<AccountState>;
  diagnostics: StoreApi<DiagnosticsState>;
  entitlement: StoreApi<EntitlementState>;
}

export function createSubscriptionStore(
  { billing, clock, network }: Services,
  { account, diagnostics, entitlement }: Dependencies,
): StoreApi<SubscriptionState> {
  const { syncAccountEntitlement } = account.getState();
  const { logError, logEvent } = diagnostics.getState();

  /** Returns null if the check fails. */
  async function checkStoreEntitlement(): Promise<Entitlement | null> {
    try {
      return await entitlement
        .getState()
        .updateEntitlement('store', () => billing.getEntitlement());
    } catch (error) {
      logError('checkStoreEntitlement', error);
      return null;
    }
  }

  async function checkEntitlements(): Promise<void> {
    // Offline, Google Play answers from an undated cache, which would extend `expiresAt`.
    if (await network.isOffline()) return;
    await Promise.all([checkStoreEntitlement(), syncAccountEntitlement()]);
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const result = await billing.purchase(productId);
    if (result !== 'purchased') return result;
    void syncAccountEntitlement();
    // The learner has paid, so an unconfirmed purchase is pending rather than failed.
    const storeEntitlement = await checkStoreEntitlement();
    return isEntitlementValid(storeEntitlement, clock.getNow()) ? 'purchased' : 'pending';
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    if ((await billing.restore()) === 'canceled') return 'canceled';
    void syncAccountEntitlement();
    const storeEntitlement = await checkStoreEntitlement();
    if (!storeEntitlement) return 'failed';
    return isEntitlementValid(storeEntitlement, clock.getNow()) ? 'restored' : 'notFound';
  }

  return createStore<SubscriptionState>((set, get) => {
    async function runOperation<Outcome extends string>(
      operation: StoreOperation,
      getOutcome: () => Promise<Outcome>,
    ): Promise<Outcome | 'failed' | null> {
      if (get().activeOperation) return null;
      set({ activeOperation: operation });
      try {
        const outcome = await getOutcome();
        logEvent(`${operation}Ended`, outcome);
        return outcome;
      } catch (error) {
        logError(operation, error);
        return 'failed';
      } finally {
        set({ activeOperation: null });
      }
    }

    return {
      activeOperation: null,
      checkEntitlements,
      purchaseProduct: (productId) => runOperation('purchase', () => purchaseProduct(productId)),
      restorePurchases: () => runOperation('restore', restorePurchases),
    };
  });
}
