import { RateLimitError } from '../errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

interface Limit {
  maxCount: number;
  windowMs: number;
  unit: string;
}

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_ATTEMPTS_PER_CODE = 5;

export const CODES_PER_MINUTE: Limit = { maxCount: 1, windowMs: MINUTE_MS, unit: 'code a minute' };
export const CODES_PER_HOUR: Limit = { maxCount: 5, windowMs: HOUR_MS, unit: 'codes an hour' };
export const FAILURES_PER_DAY: Limit = {
  maxCount: 20,
  windowMs: DAY_MS,
  unit: 'failed attempts a day',
};

/** Throws if one more event at `now` would exceed `limit` in a sliding window. */
export function enforceLimit(limit: Limit, eventTimes: Date[], now: Date): void {
  if (eventTimes.length < limit.maxCount) {
    return;
  }
  const newestFirst = eventTimes.map((time) => time.getTime()).sort((a, b) => b - a);
  const retryAfterMs = newestFirst[limit.maxCount - 1] + limit.windowMs - now.getTime();
  if (retryAfterMs > 0) {
    throw new RateLimitError(`email is limited to ${limit.maxCount} ${limit.unit}`, retryAfterMs);
  }
}
