import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { authRoutes } from './auth/authRoutes';
import { scheduleCleanup } from './auth/cleanup';
import type { Config } from './config';
import type { Context } from './context';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { entitlementRoutes } from './entitlement/entitlementRoutes';
import { RateLimitError } from './errors';
import { handleError, handleNotFound } from './http/errorHandlers';
import { healthRoutes } from './http/healthRoutes';
import { RequestLogController } from './http/requestLogController';
import { endKeepAliveOnClose } from './http/shutdown';
import { createMailer } from './mail/mailer';
import type { PurchaseVerifiers } from './purchases/purchaseVerifier';

// The largest valid body is an Apple JWS with its three certificates, about 6 KB.
const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

export interface ServerOptions {
  config: Config;
  verifiers: PurchaseVerifiers;
  getNow?: () => Date;
  logStream?: { write: (line: string) => void };
}

/** Migrates the database and returns a server that is not listening yet. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { config, verifiers, getNow = () => new Date(), logStream } = options;
  await migrateDatabase(config.databaseUrl);

  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: config.trustedProxies,
    // PostgreSQL quotes row values in an error's `detail`.
    logger: { level: config.logLevel, stream: logStream, redact: ['err.detail'] },
    logController: new RequestLogController(),
  });
  const context: Context = {
    database: createDatabase(config.databaseUrl, server.log),
    signInDatabase: createDatabase(config.databaseUrl, server.log),
    mailer: createMailer(config.smtpUrl, config.mailFrom),
    verifiers,
    hashSecret: config.hashSecret,
    getNow,
  };
  server.addHook('onClose', async () => {
    await Promise.all([context.database.destroy(), context.signInDatabase.destroy()]);
  });
  endKeepAliveOnClose(server);
  scheduleCleanup(server, context);

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      new RateLimitError('Too many requests from this IP address', ttl),
  });
  await server.register(authRoutes, context);
  await server.register(entitlementRoutes, context);
  await server.register(healthRoutes, context);
  return server;
}
