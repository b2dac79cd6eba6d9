import type { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { APPLICATION_ID } from '../catalog';
import { verifyCertificateChain } from './certificateChain';

export interface TrustOptions {
  rootCertificate: X509Certificate;
  environment: 'Production' | 'Sandbox';
}

const signedDataSchema = z.object({ signedDate: z.number(), environment: z.string() });

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

async function verifySignedData(jws: string, options: TrustOptions): Promise<unknown> {
  const payload = decodeJwt(jws);
  const { signedDate, environment } = signedDataSchema.parse(payload);
  const { x5c = [] } = decodeProtectedHeader(jws);
  const publicKey = verifyCertificateChain(x5c, options.rootCertificate, new Date(signedDate));
  await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
  if (environment !== options.environment) {
    throw new Error(`environment must be ${options.environment}, received ${environment}`);
  }
  return payload;
}

export async function verifyTransaction(
  jws: string,
  options: TrustOptions,
): Promise<z.output<typeof transactionSchema>> {
  return transactionSchema.parse(await verifySignedData(jws, options));
}

export async function verifyRenewalInfo(
  jws: string,
  options: TrustOptions,
): Promise<z.output<typeof renewalInfoSchema>> {
  return renewalInfoSchema.parse(await verifySignedData(jws, options));
}
