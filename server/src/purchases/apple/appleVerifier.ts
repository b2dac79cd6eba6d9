import { ApiError } from '../../errors';
import type { Access, PurchaseVerifier, Subscription } from '../purchaseVerifier';
import {
  type AppStoreApiOptions,
  fetchSubscriptionStatus,
  type SubscriptionStatus,
} from './appStoreApi';
import { type TrustOptions, verifyRenewalInfo, verifyTransaction } from './signedData';

// The other statuses give no access: expired (2), billing retry (3) and revoked (5).
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

async function getAccesses(
  { status, signedTransactionInfo, signedRenewalInfo }: SubscriptionStatus,
  options: TrustOptions,
): Promise<Access[]> {
  const transaction = await verifyTransaction(signedTransactionInfo, options);
  const { productId, expiresDate, revocationDate } = transaction;
  if (revocationDate !== undefined) {
    return [];
  }
  if (status === STATUS_GRACE_PERIOD) {
    const { gracePeriodExpiresDate } = await verifyRenewalInfo(signedRenewalInfo, options);
    return [{ productId, expiresAt: new Date(gracePeriodExpiresDate ?? expiresDate) }];
  }
  return status === STATUS_ACTIVE ? [{ productId, expiresAt: new Date(expiresDate) }] : [];
}

export function createAppleVerifier(options: AppStoreApiOptions & TrustOptions): PurchaseVerifier {
  return {
    async getPurchaseId(receipt: string): Promise<string> {
      try {
        const transaction = await verifyTransaction(receipt, options);
        return transaction.originalTransactionId;
      } catch (cause) {
        const message = `receipt is not an App Store ${options.environment} transaction of this app`;
        throw new ApiError('invalid_purchase', message, { cause });
      }
    },

    async fetchSubscription(purchaseId: string): Promise<Subscription> {
      try {
        const status = await fetchSubscriptionStatus(purchaseId, options);
        return { accesses: status ? await getAccesses(status, options) : [] };
      } catch (cause) {
        throw new ApiError('service_unavailable', 'The App Store is unavailable', { cause });
      }
    },
  };
}
