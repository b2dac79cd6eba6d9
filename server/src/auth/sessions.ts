import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { addMilliseconds, DAY_MS } from '../time';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  return token;
}

/** Returns the session's token. Only its hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      account_id: accountId,
      expires_at: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

/** Returns the id of the account that `token` is signed in to. */
export async function authenticateToken(
  database: Database,
  token: string,
  now: Date,
): Promise<string> {
  const session = await database
    .selectFrom('sessions')
    .select('account_id')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return session.account_id;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}
