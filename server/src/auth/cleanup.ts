import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import type { Database } from '../database/database';
import { addMilliseconds, HOUR_MS } from '../time';
import { CODE_LIFETIME_MS, FAILURES_PER_DAY } from './limits';

// A code's last failed attempt counts toward the daily limit for this long after its creation.
const CODE_RETENTION_MS = CODE_LIFETIME_MS + FAILURES_PER_DAY.windowMs;

async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await database
    .deleteFrom('sign_in_codes')
    .where('created_at', '<=', addMilliseconds(now, -CODE_RETENTION_MS))
    .execute();
}

/** Deletes expired sessions and codes when the server starts, and hourly until it closes. */
export function scheduleCleanup(server: FastifyInstance, { database, getNow }: Context): void {
  async function runCleanup(): Promise<void> {
    await deleteExpiredRows(database, getNow()).catch((error: unknown) => {
      server.log.error(error, 'Deleting expired rows failed');
    });
  }

  const timer = setInterval(runCleanup, HOUR_MS);
  server.addHook('onReady', runCleanup);
  server.addHook('onClose', async () => clearInterval(timer));
}
