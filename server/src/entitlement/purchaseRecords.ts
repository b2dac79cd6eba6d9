import { CompiledQuery, type Nullable, type Updateable } from 'kysely';

import { lockAccount } from '../auth/accounts';
import { createUnauthorizedError, hashToken } from '../auth/sessions';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';
import type { Access, Store } from '../purchases/purchaseVerifier';

export interface Purchase {
  store: Store;
  purchaseId: string;
  /** Null when the store last reported no access. */
  access: Access | null;
  /** Null when another purchase has replaced this one. */
  nextCheckAt: Date | null;
}

type JoinedPurchaseRow = Nullable<Omit<Tables['purchases'], 'account_id'>>;

// Constant SQL, because the query builder would be a large part of the cost of GET /entitlement.
const PURCHASES_BY_TOKEN_SQL = `
  select store, purchase_id, product_id, purchases.expires_at, next_check_at
  from sessions left join purchases using (account_id)
  where token_hash = $1 and sessions.expires_at > $2`;

/** Authenticates `token` and reads its account's purchases in one query. */
export async function getPurchasesByToken(
  database: Database,
  token: string,
  now: Date,
): Promise<Purchase[]> {
  const { rows } = await database.executeQuery<JoinedPurchaseRow>(
    CompiledQuery.raw(PURCHASES_BY_TOKEN_SQL, [hashToken(token), now.toISOString()]),
  );
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
  return rows.flatMap(({ store, purchase_id, product_id, expires_at, next_check_at }) => {
    if (!store || !purchase_id) {
      return [];
    }
    const access =
      product_id && expires_at ? { productId: product_id, expiresAt: expires_at } : null;
    return { store, purchaseId: purchase_id, access, nextCheckAt: next_check_at };
  });
}

/** Leaves a replaced purchase unchanged, so that it never grants access again. */
async function updateRow(
  database: Database,
  { store, purchaseId }: Purchase,
  columns: Updateable<Tables['purchases']>,
): Promise<void> {
  await database
    .updateTable('purchases')
    .set(columns)
    .where('store', '=', store)
    .where('purchase_id', '=', purchaseId)
    .where('next_check_at', 'is not', null)
    .execute();
}

export async function updatePurchase(database: Database, purchase: Purchase): Promise<void> {
  await updateRow(database, purchase, {
    product_id: purchase.access?.productId ?? null,
    expires_at: purchase.access?.expiresAt ?? null,
    next_check_at: purchase.nextCheckAt,
  });
}

export async function postponeCheck(
  database: Database,
  purchase: Purchase,
  nextCheckAt: Date,
): Promise<void> {
  await updateRow(database, purchase, { next_check_at: nextCheckAt });
}

async function savePurchase(
  transaction: Database,
  accountId: string,
  purchase: Purchase,
): Promise<void> {
  const { store, purchaseId, nextCheckAt } = purchase;
  const row = await transaction
    .insertInto('purchases')
    .values({ store, purchase_id: purchaseId, account_id: accountId, next_check_at: nextCheckAt })
    // DO NOTHING would return no row for an existing purchase.
    .onConflict((conflict) => conflict.columns(['store', 'purchase_id']).doUpdateSet({ store }))
    .returning('account_id')
    .executeTakeFirstOrThrow();
  if (row.account_id !== accountId) {
    throw new ApiError('purchase_claimed', 'The purchase belongs to another account');
  }
  await updatePurchase(transaction, purchase);
}

/**
 * Assigns `purchase` to the account. The purchase that it replaces is claimed with it, without
 * access, so that one subscription cannot serve two accounts.
 */
export async function claimPurchase(
  database: Database,
  accountId: string,
  purchase: Purchase,
  replacedPurchaseId: string | undefined,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, accountId);
    await savePurchase(transaction, accountId, purchase);
    if (replacedPurchaseId) {
      await savePurchase(transaction, accountId, {
        store: purchase.store,
        purchaseId: replacedPurchaseId,
        access: null,
        nextCheckAt: null,
      });
    }
  });
}
