import type { ApplePurchase, GooglePurchase, NativePurchase } from '@/modules/store-billing/types';

export const applePurchase: ApplePurchase = {
  store: 'apple',
  productId: 'terrapin_pro_monthly',
  receipt: 'signed-transaction',
  expirationTimeMs: Date.parse('2027-02-01T00:00Z'),
  gracePeriodEndTimeMs: null,
  isRevoked: false,
  isAutoRenewOff: false,
  hasExpirationReason: false,
};

export const googlePurchase: GooglePurchase = {
  store: 'google',
  productId: 'terrapin_pro_monthly',
  receipt: 'purchase-token',
  purchaseTimeMs: Date.parse('2026-11-20T09:00'),
  isPaid: true,
  isAcknowledged: true,
};

export function createModuleStub(purchases: NativePurchase[]) {
  return {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
  };
}
