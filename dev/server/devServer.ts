import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { parseConfig } from '@/server/src/config';
import { createServer } from '@/server/src/server';

import { fakePurchaseVerifier } from './fakePurchaseVerifier';

/** The production server with the fake purchase verifier, and CORS for the browser preview. */
export async function createDevServer(
  databaseUrl: string,
  smtpUrl: string,
  getNow?: () => Date,
): Promise<FastifyInstance> {
  const server = await createServer({
    config: parseConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'sign-in@example.com',
      HASH_SECRET: 'development-secret-of-no-value-in-production',
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    }),
    verifiers: { apple: fakePurchaseVerifier, google: fakePurchaseVerifier },
    getNow,
  });
  await server.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  return server;
}
