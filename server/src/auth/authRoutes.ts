import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Context } from '../context';
import { MINUTE_MS } from '../time';
import { deleteAccount } from './accounts';
import { authenticateToken, deleteSession, getBearerToken } from './sessions';
import { requestSignInCode, verifySignInCode } from './signInCodes';

// Per IP address, with room for several classrooms behind one.
const REQUEST_CODE_IP_LIMIT = { max: 120, timeWindow: MINUTE_MS };
const VERIFY_IP_LIMIT = { max: 300, timeWindow: MINUTE_MS };

const emailSchema = z
  .string()
  .regex(/^[^\r\n]*$/, 'must not contain a line break')
  .trim()
  .max(254, 'must be at most 254 characters')
  .pipe(z.email('must be one email address').toLowerCase());

const codeSchema = z.string().regex(/^\d{6}$/, 'must be 6 digits');

export const authRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  const { database, getNow } = context;

  server.post(
    '/auth/request-code',
    {
      schema: { body: z.object({ email: emailSchema }) },
      config: { rateLimit: REQUEST_CODE_IP_LIMIT },
    },
    async (request, reply) => {
      await requestSignInCode(context, request.body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: { body: z.object({ email: emailSchema, code: codeSchema }) },
      config: { rateLimit: VERIFY_IP_LIMIT },
    },
    (request) => verifySignInCode(context, request.body.email, request.body.code),
  );

  server.post('/auth/signout', async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const accountId = await authenticateToken(database, getBearerToken(request), getNow());
    await deleteAccount(database, accountId);
    return reply.code(204).send();
  });
};
