import { ApiError } from '../errors';

export const STORES = ['apple', 'google'] as const;

export type Store = (typeof STORES)[number];

export interface Access {
  productId: string;
  /** Includes the store's billing grace period. */
  expiresAt: Date;
}

export interface Subscription {
  /** Empty if the purchase is unknown, pending, refunded, on hold, paused or expired. */
  accesses: Access[];
  /** The earlier purchase that this one replaces after a plan change. */
  replacedPurchaseId?: string;
}

export interface PurchaseVerifier {
  /** Returns the id that stays the same across renewals. Throws `invalid_purchase`. */
  getPurchaseId: (receipt: string) => Promise<string>;
  /** Returns the current state from the store. Throws `service_unavailable`. */
  fetchSubscription: (purchaseId: string) => Promise<Subscription>;
}

/** A store without credentials has no verifier. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

export function getVerifier(verifiers: PurchaseVerifiers, store: Store): PurchaseVerifier {
  const verifier = verifiers[store];
  if (!verifier) {
    throw new ApiError('service_unavailable', `The server has no credentials for store ${store}`);
  }
  return verifier;
}
