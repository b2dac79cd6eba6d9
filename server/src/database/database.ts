import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, type QueryResult } from 'pg';

import { ApiError } from '../errors';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 4000;
// Releases the locks of an instance that disappears during a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, insufficient resources, operator intervention; and
// read_only_sql_transaction, which a former primary reports after a failover.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;

const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once for each connection instead of on every request. */
function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unavailable', { cause });
}

/** Returns a client that reports an outage as a 503 and is then discarded instead of reused. */
async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(throwUnavailable);
  let isBroken = false;

  async function runQuery(text: string, values: unknown[]): Promise<QueryResult> {
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      if (!isOutage(error)) {
        throw error;
      }
      isBroken = true;
      throwUnavailable(error);
    }
  }

  return {
    // Kysely's type also has an overload for cursors, which this server does not use.
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy || isBroken),
  };
}

export function createDatabase(databaseUrl: string, log: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. A lost connection emits one on its
  // client, and again on the pool if the client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn(`Database connection lost: ${error.message}`));
  });
  pool.on('error', () => {});

  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
  });
}
