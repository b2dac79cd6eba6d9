import type { AccountSession } from '@/src/types/account';
import type { Entitlement, PurchaseProof } from '@/src/types/entitlement';

/** The account server. Every promise rejects with an `AccountApiError`. */
export interface AccountApi {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<AccountSession>;
  signOut: (token: string) => Promise<void>;
  getEntitlement: (token: string) => Promise<Entitlement>;
  submitPurchase: (token: string, proof: PurchaseProof) => Promise<Entitlement>;
  deleteAccount: (token: string) => Promise<void>;
}

/** The server's error codes that the app handles individually. */
export const SERVER_ERROR_CODES = [
  'invalid_request',
  'wrong_code',
  'code_expired',
  'rate_limited',
  'unauthorized',
  'purchase_claimed',
  'invalid_purchase',
] as const;

/** `unavailable` covers a timeout, a network error, a 5xx status and a malformed response. */
export type AccountErrorCode = (typeof SERVER_ERROR_CODES)[number] | 'offline' | 'unavailable';

/** `message` is logged, so it must not contain a token, a sign-in code or an email address. */
export class AccountApiError extends Error {
  readonly code: AccountErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: AccountErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'AccountApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: AccountErrorCode): error is AccountApiError {
  return error instanceof AccountApiError && error.code === code;
}
