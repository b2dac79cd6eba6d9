import type { ProductId } from '@/src/features/subscription/products';
import type { Entitlement, PurchaseProof } from '@/src/types/entitlement';

export interface Product {
  productId: ProductId;
  title: string;
  localizedPrice: string;
}

/** A `pending` purchase awaits approval or payment, and grants nothing until it completes. */
export type PurchaseResult = 'purchased' | 'canceled' | 'pending';

/** The device's app store. Every promise rejects when the store is unreachable. */
export interface Billing {
  /** Resolves with at least one product, in display order. */
  getProducts: () => Promise<Product[]>;
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Fetches the store account's purchases. `getEntitlement` then includes them. */
  restore: () => Promise<'completed' | 'canceled'>;
  /** While a renewal is unconfirmed, `isPro` is true and `expiresAt` is in the past. */
  getEntitlement: () => Promise<Entitlement>;
  /** Resolves with null when no subscription is active. */
  getPurchaseProof: () => Promise<PurchaseProof | null>;
  /**
   * Calls `listener` when the store reports a change: a renewal, a refund, a pending purchase that
   * completed or a purchase made outside the app. Returns a function that removes `listener`.
   */
  addPurchaseListener: (listener: () => void) => () => void;
}
