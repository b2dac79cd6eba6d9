/** The result of one subscription check. Datetimes are ISO 8601 strings. */
export type Entitlement = {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
};

/** A store purchase in the form that the account server verifies. */
export type PurchaseProof = {
  store: 'apple' | 'google';
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  receipt: string;
};
