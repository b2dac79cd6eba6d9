import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { type Selectable, sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';
import { addMilliseconds } from '../time';
import { findOrCreateAccount } from './accounts';
import {
  CODE_LIFETIME_MS,
  CODES_PER_HOUR,
  CODES_PER_MINUTE,
  enforceLimit,
  FAILURES_PER_DAY,
  MAX_ATTEMPTS_PER_CODE,
} from './limits';
import { createSession } from './sessions';
import { createSignInMail } from './signInMail';

type CodeRow = Omit<Selectable<Tables['sign_in_codes']>, 'email_hash'>;

interface SignInResult {
  token: string;
  userId: string;
  email: string;
}

function hashEmail(secret: string, email: string): Buffer {
  return createHmac('sha256', secret).update(email).digest();
}

function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${email} ${code}`).digest();
}

function isUsable(row: CodeRow, now: Date): boolean {
  return (
    !row.is_used &&
    row.failure_times.length < MAX_ATTEMPTS_PER_CODE &&
    now < addMilliseconds(row.created_at, CODE_LIFETIME_MS)
  );
}

/**
 * Returns the address's codes, newest first. Until `transaction` ends, requests for the same
 * address wait on every instance.
 */
async function lockCodes(transaction: Database, emailHash: Buffer): Promise<CodeRow[]> {
  await sql`select pg_advisory_xact_lock(${emailHash.readBigInt64BE()})`.execute(transaction);
  return transaction
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash', 'created_at', 'failure_times', 'is_used'])
    .where('email_hash', '=', emailHash)
    .orderBy('id', 'desc')
    .execute();
}

export async function requestSignInCode(context: Context, email: string): Promise<void> {
  const { signInDatabase, mailer, hashSecret, getNow } = context;
  const emailHash = hashEmail(hashSecret, email);
  const code = randomInt(1_000_000).toString().padStart(6, '0');

  await signInDatabase.transaction().execute(async (transaction) => {
    const rows = await lockCodes(transaction, emailHash);
    const now = getNow();
    const requestTimes = rows.map((row) => row.created_at);
    const failureTimes = rows.flatMap((row) => row.failure_times);
    enforceLimit(FAILURES_PER_DAY, failureTimes, now);
    enforceLimit(CODES_PER_HOUR, requestTimes, now);
    enforceLimit(CODES_PER_MINUTE, requestTimes, now);

    await transaction
      .insertInto('sign_in_codes')
      .values({
        email_hash: emailHash,
        code_hash: hashCode(hashSecret, email, code),
        created_at: now,
      })
      .execute();
    // Sent before the commit: on failure the previous code stays valid and no limit is consumed.
    await mailer.sendMail(createSignInMail(email, code));
  });
}

export async function verifySignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<SignInResult> {
  const { signInDatabase, hashSecret, getNow } = context;

  // A rejection is returned, because throwing would roll back the record of the failed attempt.
  const result = await signInDatabase.transaction().execute(async (transaction) => {
    const rows = await lockCodes(transaction, hashEmail(hashSecret, email));
    const now = getNow();
    const failureTimes = rows.flatMap((row) => row.failure_times);
    enforceLimit(FAILURES_PER_DAY, failureTimes, now);

    const latestRow = rows.at(0);
    if (!latestRow || !isUsable(latestRow, now)) {
      return new ApiError('code_expired', 'email has no valid code; request a new one');
    }
    const updateQuery = transaction.updateTable('sign_in_codes').where('id', '=', latestRow.id);
    if (!timingSafeEqual(latestRow.code_hash, hashCode(hashSecret, email, code))) {
      await updateQuery.set({ failure_times: [...latestRow.failure_times, now] }).execute();
      return latestRow.failure_times.length + 1 < MAX_ATTEMPTS_PER_CODE
        ? new ApiError('wrong_code', 'code is incorrect')
        : new ApiError('code_expired', 'code is incorrect and no attempts remain');
    }

    await updateQuery.set({ is_used: true }).execute();
    const userId = await findOrCreateAccount(transaction, email, now);
    return { token: await createSession(transaction, userId, now), userId, email };
  });

  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
