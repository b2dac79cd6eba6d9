import type { FastifyPluginAsync } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';

export const healthRoutes: FastifyPluginAsync<Context> = async (server, { database }) => {
  server.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
};
