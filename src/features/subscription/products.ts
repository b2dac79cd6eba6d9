import { addMonths } from 'date-fns/addMonths';

export const PRODUCT_IDS = ['terrapin_pro_yearly', 'terrapin_pro_monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

type BillingPeriod = 'month' | 'year';

/** Must match the subscription periods set in App Store Connect and the Play Console. */
export const BILLING_PERIODS: Record<ProductId, BillingPeriod> = {
  terrapin_pro_yearly: 'year',
  terrapin_pro_monthly: 'month',
};

const MONTHS_PER_PERIOD: Record<BillingPeriod, number> = { month: 1, year: 12 };

export function isProductId(value: string | null): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}

/** Returns the first renewal date after `now` of a subscription that started at `purchasedAt`. */
export function getNextRenewalDate(productId: ProductId, purchasedAt: Date, now: Date): Date {
  const monthsPerPeriod = MONTHS_PER_PERIOD[BILLING_PERIODS[productId]];
  let monthCount = monthsPerPeriod;
  while (addMonths(purchasedAt, monthCount) <= now) {
    monthCount += monthsPerPeriod;
  }
  return addMonths(purchasedAt, monthCount);
}
