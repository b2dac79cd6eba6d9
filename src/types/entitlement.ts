/** The result of one subscription check. Datetimes are ISO 8601 strings. */
export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** The latest check of each source; `null` if there is none. */
export interface CachedEntitlements {
  store: Entitlement | null;
  account: Entitlement | null;
}

/** A store purchase in the form that the account server verifies. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  receipt: string;
}
