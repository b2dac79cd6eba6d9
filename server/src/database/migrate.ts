import { Kysely, type Migration, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import * as createTables from './migrations/001-create-tables';

const CONNECTION_TIMEOUT_MS = 5000;

const MIGRATIONS: Record<string, Migration> = {
  '001-create-tables': createTables,
};

/**
 * Safe when several instances start at once: the migrator holds an advisory lock. It has its own
 * pool because a migration may take longer than the query timeout of a request.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${message || code}`, { cause: error });
  }
}
