import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { authenticateToken, getBearerToken } from '../auth/sessions';
import type { Context } from '../context';
import { STORES } from '../purchases/purchaseVerifier';
import { MINUTE_MS } from '../time';
import { getEntitlement, submitPurchase } from './entitlement';

// Per IP address. Each submission uses the store's API quota.
const SUBMIT_IP_LIMIT = { max: 120, timeWindow: MINUTE_MS };

const submissionSchema = z.object({
  store: z.enum(STORES),
  // A Google receipt becomes a URL path segment, so "." and ".." must not pass.
  receipt: z.string().regex(/^[\w-][!-~]*$/, 'must be a signed transaction or a purchase token'),
});

export const entitlementRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  server.get('/entitlement', (request) =>
    getEntitlement(context, getBearerToken(request), request.log),
  );

  server.post(
    '/entitlement',
    { schema: { body: submissionSchema }, config: { rateLimit: SUBMIT_IP_LIMIT } },
    async (request) => {
      const token = getBearerToken(request);
      const accountId = await authenticateToken(context.database, token, context.getNow());
      await submitPurchase(context, accountId, request.body.store, request.body.receipt);
      return getEntitlement(context, token, request.log);
    },
  );
};
