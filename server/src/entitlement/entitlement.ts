import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { PRO_PRODUCT_IDS } from '../purchases/catalog';
import { type Access, getVerifier, type Store } from '../purchases/purchaseVerifier';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time';
import {
  claimPurchase,
  getPurchasesByToken,
  postponeCheck,
  type Purchase,
  updatePurchase,
} from './purchaseRecords';

const ACTIVE_CHECK_INTERVAL_MS = DAY_MS;
// After a lapse or a store outage, so that a polling client cannot exhaust the store's API quota.
const RETRY_INTERVAL_MS = MINUTE_MS;

interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: Date | null;
}

/** Returns the unexpired Pro access that lasts longest. */
function findProAccess(candidates: Access[], now: Date): Access | null {
  const longestFirst = candidates
    .filter(({ productId, expiresAt }) => PRO_PRODUCT_IDS.includes(productId) && expiresAt > now)
    .sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
  return longestFirst.at(0) ?? null;
}

function getNextCheckTime(access: Access | null, now: Date): Date {
  if (!access) {
    return addMilliseconds(now, RETRY_INTERVAL_MS);
  }
  const remainingMs = access.expiresAt.getTime() - now.getTime();
  return addMilliseconds(now, Math.min(remainingMs, ACTIVE_CHECK_INTERVAL_MS));
}

async function refreshIfDue(
  { database, verifiers }: Context,
  purchase: Purchase,
  now: Date,
  log: FastifyBaseLogger,
): Promise<Purchase> {
  if (!purchase.nextCheckAt || purchase.nextCheckAt > now) {
    return purchase;
  }
  let access: Access | null;
  try {
    const verifier = getVerifier(verifiers, purchase.store);
    const subscription = await verifier.fetchSubscription(purchase.purchaseId);
    access = findProAccess(subscription.accesses, now);
  } catch (error) {
    log.error(error, `Re-checking a purchase with store ${purchase.store} failed`);
    await postponeCheck(database, purchase, addMilliseconds(now, RETRY_INTERVAL_MS));
    return purchase;
  }
  const refreshedPurchase = { ...purchase, access, nextCheckAt: getNextCheckTime(access, now) };
  await updatePurchase(database, refreshedPurchase);
  return refreshedPurchase;
}

export async function getEntitlement(
  context: Context,
  token: string,
  log: FastifyBaseLogger,
): Promise<Entitlement> {
  const now = context.getNow();
  const storedPurchases = await getPurchasesByToken(context.database, token, now);
  const purchases = await Promise.all(
    storedPurchases.map((purchase) => refreshIfDue(context, purchase, now, log)),
  );
  const accesses = purchases.flatMap((purchase) => purchase.access ?? []);

  const proAccess = findProAccess(accesses, now);
  if (proAccess) {
    return { isPro: true, ...proAccess };
  }
  // An expired access remains only when its re-check failed. It has probably been renewed, and
  // "not Pro" would end the three days for which the app trusts its cached entitlement.
  if (accesses.length > 0) {
    throw new ApiError('service_unavailable', 'The store is unavailable to confirm a renewal');
  }
  return { isPro: false, productId: null, expiresAt: null };
}

export async function submitPurchase(
  { database, verifiers, getNow }: Context,
  accountId: string,
  store: Store,
  receipt: string,
): Promise<void> {
  const verifier = getVerifier(verifiers, store);
  const purchaseId = await verifier.getPurchaseId(receipt);
  // A receipt stays authentic after a refund, so only the store's current answer grants access.
  const { accesses, replacedPurchaseId } = await verifier.fetchSubscription(purchaseId);

  const now = getNow();
  const access = findProAccess(accesses, now);
  if (!access) {
    throw new ApiError('invalid_purchase', 'receipt has no active Pro subscription');
  }
  const purchase = { store, purchaseId, access, nextCheckAt: getNextCheckTime(access, now) };
  await claimPurchase(database, accountId, purchase, replacedPurchaseId);
}
