import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

import { createAppleVerifier } from '@/server/src/purchases/apple/appleVerifier';
import { DAY_MS } from '@/server/src/time';

import { createCertificateChain } from './certificateChain';
import { addTeardown } from './teardown';

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

export const TRANSACTION = {
  bundleId: 'app.terrapin.geography',
  environment: 'Production',
  originalTransactionId: '2000000000000001',
  transactionId: '2000000000000002',
  productId: 'terrapin_pro_monthly',
  type: 'Auto-Renewable Subscription',
  signedDate: Date.now(),
  expiresDate: Date.now() + 30 * DAY_MS,
};

/** Serves Get All Subscription Statuses for TRANSACTION's subscription, which starts active. */
export async function startMockAppStore() {
  const { rootCertificate, signPayload } = await createCertificateChain();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { bundleId, environment, originalTransactionId, signedDate } = TRANSACTION;
  let response: { status: number; body: unknown };

  function setResponse(status: number, body: unknown) {
    response = { status, body };
  }

  function signTransaction(overrides = {}) {
    return signPayload({ ...TRANSACTION, ...overrides });
  }

  async function setSubscription(status: number, transaction = {}, renewalInfo = {}) {
    const lastTransaction = {
      originalTransactionId,
      status,
      signedTransactionInfo: await signTransaction(transaction),
      signedRenewalInfo: await signPayload({ environment, signedDate, ...renewalInfo }),
    };
    setResponse(200, { bundleId, environment, data: [{ lastTransactions: [lastTransaction] }] });
  }

  const server = Fastify();
  server.get(`/inApps/v1/subscriptions/${originalTransactionId}`, async (request, reply) => {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
      issuer: 'issuer-id',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iat', 'exp'],
    });
    if (payload.bid !== bundleId || protectedHeader.kid !== 'key-id') {
      return reply.code(401).send();
    }
    return reply.code(response.status).send(response.body);
  });
  addTeardown(() => server.close());
  await setSubscription(APPLE_STATUS.active);

  const verifier = createAppleVerifier({
    apiUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey,
    rootCertificate,
    environment: 'Production',
  });
  return { verifier, signTransaction, setSubscription, setResponse };
}
