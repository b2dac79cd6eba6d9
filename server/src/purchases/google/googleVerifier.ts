import { z } from 'zod';

import { ApiError } from '../../errors';
import { APPLICATION_ID } from '../catalog';
import type { PurchaseVerifier, Subscription } from '../purchaseVerifier';
import { sendStoreRequest } from '../storeRequest';
import { createAccessTokenProvider, type ServiceAccountOptions } from './accessToken';

// These give access until expiryTime, which Google extends during a grace period. A canceled
// subscription is paid up to that time.
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// The token is malformed or another app's (400), unknown (404), or 60 days past expiry (410).
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().nullish(),
  // An item that is pending, or deferred to the next renewal, has no expiryTime.
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().nullish() })),
});

const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

function isUnknownPurchase(status: number, body: unknown): boolean {
  const response = errorResponseSchema.safeParse(body);
  return (
    UNKNOWN_PURCHASE_STATUSES.includes(status) &&
    response.success &&
    // This 404 is about the package name, and says nothing about the purchase.
    !response.data.error.errors.some(({ reason }) => reason === 'applicationNotFound')
  );
}

function parseSubscription(status: number, body: unknown): Subscription {
  if (isUnknownPurchase(status, body)) {
    return { accesses: [] };
  }
  if (status !== 200) {
    throw new Error(`The Google Play Developer API returned status ${status}`);
  }
  const purchase = subscriptionPurchaseSchema.parse(body);
  if (!STATES_WITH_ACCESS.includes(purchase.subscriptionState)) {
    return { accesses: [] };
  }
  return {
    accesses: purchase.lineItems.flatMap(({ productId, expiryTime }) =>
      expiryTime ? { productId, expiresAt: expiryTime } : [],
    ),
    replacedPurchaseId: purchase.linkedPurchaseToken ?? undefined,
  };
}

export function createGoogleVerifier(
  options: ServiceAccountOptions & { apiUrl: string },
): PurchaseVerifier {
  const applicationUrl = `${options.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}`;
  const getAccessToken = createAccessTokenProvider(options);

  return {
    // A purchase token is opaque. Only the lookup shows whether it is authentic.
    async getPurchaseId(receipt: string): Promise<string> {
      return receipt;
    },

    async fetchSubscription(purchaseToken: string): Promise<Subscription> {
      try {
        const { status, body } = await sendStoreRequest(
          `${applicationUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
          { headers: { Authorization: `Bearer ${await getAccessToken()}` } },
        );
        return parseSubscription(status, body);
      } catch (cause) {
        throw new ApiError('service_unavailable', 'Google Play is unavailable', { cause });
      }
    },
  };
}
