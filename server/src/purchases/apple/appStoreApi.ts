import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { APPLICATION_ID } from '../catalog';
import { sendStoreRequest } from '../storeRequest';

export interface AppStoreApiOptions {
  apiUrl: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const subscriptionStatusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

// AccountNotFound, OriginalTransactionIdNotFound and TransactionIdNotFound. The other 404 codes
// are retryable or mean that the server is misconfigured.
const unknownPurchaseSchema = z.object({ errorCode: z.literal([4040001, 4040005, 4040010]) });

export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

function createApiToken({ issuerId, keyId, privateKey }: AppStoreApiOptions): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Calls Get All Subscription Statuses. Returns undefined if Apple does not know the purchase. */
export async function fetchSubscriptionStatus(
  originalTransactionId: string,
  options: AppStoreApiOptions,
): Promise<SubscriptionStatus | undefined> {
  const { status, body } = await sendStoreRequest(
    `${options.apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`,
    { headers: { Authorization: `Bearer ${await createApiToken(options)}` } },
  );
  if (unknownPurchaseSchema.safeParse(body).success) {
    return undefined;
  }
  if (status !== 200) {
    throw new Error(`The App Store Server API returned status ${status}`);
  }
  return statusResponseSchema
    .parse(body)
    .data.flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
}
