import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import * as v from 'valibot';

export const CODE_LENGTH = 6;

/** The server sends an address at most one code a minute. */
const RESEND_INTERVAL_SECONDS = 60;

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  // `v.email` refuses apostrophes, and `v.rfcEmail` alone accepts a domain without a dot.
  v.rfcEmail(),
  v.regex(/@.+\..{2,}$/),
);

export interface CodeRequest {
  email: string;
  sentAt: Date;
}

/** Returns the trimmed, lowercase address, or null if `text` is not one email address. */
export function parseEmail(text: string): string | null {
  const result = v.safeParse(emailSchema, text);
  return result.success ? result.output : null;
}

/** Returns up to `CODE_LENGTH` digits of typed or pasted `text`. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the number of seconds until another code can be sent to `email`. */
export function getResendDelaySeconds(
  lastRequest: CodeRequest | null,
  email: string,
  now: Date,
): number {
  if (lastRequest?.email !== email || now < lastRequest.sentAt) return 0;
  return Math.max(0, RESEND_INTERVAL_SECONDS - differenceInSeconds(now, lastRequest.sentAt));
}
