import type { Generated } from 'kysely';

import type { Store } from '../purchases/purchaseVerifier';

export interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    created_at: Date;
  };
  sessions: {
    token_hash: Buffer;
    account_id: string;
    expires_at: Date;
  };
  /** A row outlives its code, because the per-address limits are counted from these rows. */
  sign_in_codes: {
    id: Generated<string>;
    email_hash: Buffer;
    code_hash: Buffer;
    created_at: Date;
    failure_times: Generated<Date[]>;
    is_used: Generated<boolean>;
  };
  purchases: {
    store: Store;
    /** Apple's originalTransactionId or Google's purchaseToken. */
    purchase_id: string;
    account_id: string;
    /** `product_id` and `expires_at` are null when the store last reported no access. */
    product_id: string | null;
    expires_at: Date | null;
    /** Null when another purchase has replaced this one. */
    next_check_at: Date | null;
  };
}
