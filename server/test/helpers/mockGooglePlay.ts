import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

import { createGoogleVerifier } from '@/server/src/purchases/google/googleVerifier';
import { DAY_MS } from '@/server/src/time';

import { addTeardown } from './teardown';

const CLIENT_EMAIL = 'verifier@example.com';
const ACCESS_TOKEN = 'google-access-token';
const SUBSCRIPTION_PATH =
  '/androidpublisher/v3/applications/app.terrapin.geography/purchases/subscriptionsv2/tokens/:token';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PURCHASE_TOKEN = 'abcdefghijklmnop.AO-J1Oy_first';

export function createLineItem(remainingDays: number, productId = 'terrapin_pro_monthly') {
  return { productId, expiryTime: new Date(Date.now() + remainingDays * DAY_MS).toISOString() };
}

function createErrorResponse(status: number, reason: string) {
  return { status, body: { error: { code: status, errors: [{ reason }] } } };
}

/** Serves Google's OAuth token endpoint and purchases.subscriptionsv2.get. */
export async function startMockGooglePlay() {
  const responses = new Map<string, { status: number; body: unknown }>();
  const requestCounts = { accessToken: 0, subscription: 0 };
  const server = Fastify();

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  server.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    requestCounts.accessToken += 1;
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${server.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' };
  });
  server.get<{ Params: { token: string } }>(SUBSCRIPTION_PATH, async (request, reply) => {
    requestCounts.subscription += 1;
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return reply.code(401).send();
    }
    const response = responses.get(request.params.token) ?? createErrorResponse(400, 'invalid');
    return reply.code(response.status).send(response.body);
  });
  addTeardown(() => server.close());
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    verifier: createGoogleVerifier({
      apiUrl,
      tokenUrl: `${apiUrl}/token`,
      clientEmail: CLIENT_EMAIL,
      privateKey,
    }),
    requestCounts,
    /** Without `overrides`, the subscription is active for 30 days. */
    setSubscription(purchaseToken: string, overrides = {}) {
      const body = {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        lineItems: [createLineItem(30)],
        ...overrides,
      };
      responses.set(purchaseToken, { status: 200, body });
    },
    setError(purchaseToken: string, status: number, reason: string) {
      responses.set(purchaseToken, createErrorResponse(status, reason));
    },
  };
}
