import type { Database } from '../database/database';
import { ApiError } from '../errors';

/** Returns the account's id. */
export async function findOrCreateAccount(
  database: Database,
  email: string,
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('accounts')
    .values({ email, created_at: now })
    // DO NOTHING would return no row for an existing account.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Prevents the account's deletion until `transaction` ends. */
export async function lockAccount(transaction: Database, accountId: string): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The account was deleted'));
}

/** Cascades to the account's sessions and purchases. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('accounts').where('id', '=', accountId).execute();
}
