import { millisecondsInDay } from 'date-fns/constants';

import type { CachedEntitlements, Entitlement } from '@/src/types/entitlement';

/** A renewal cannot be confirmed offline, so a cached entitlement outlives `expiresAt` by 3 days. */
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export function hasProAccess({ store, account }: CachedEntitlements, now: Date): boolean {
  return isEntitlementValid(store, now) || isEntitlementValid(account, now);
}

export function isEntitlementValid(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return false;
  return now.getTime() <= Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}
