import type { PurchaseVerifier } from '@/server/src/purchases/purchaseVerifier';

// The fake Billing's receipts: fake:<purchase id>:<product id>:<expiry in epoch milliseconds>
const RECEIPT_PATTERN = /^fake:[\w-]+:(\w+):(\d+)$/;

export const fakePurchaseVerifier: PurchaseVerifier = {
  async getPurchaseId(receipt) {
    return receipt;
  },

  async fetchSubscription(receipt) {
    const match = receipt.match(RECEIPT_PATTERN);
    if (!match) {
      return { accesses: [] };
    }
    const [, productId, expiresAtMs] = match;
    return { accesses: [{ productId, expiresAt: new Date(Number(expiresAtMs)) }] };
  },
};
