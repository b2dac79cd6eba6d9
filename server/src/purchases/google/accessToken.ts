import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { MINUTE_MS } from '../../time';
import { sendStoreRequest } from '../storeRequest';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_MS = MINUTE_MS;

export interface ServiceAccountOptions {
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
}

interface AccessToken {
  value: string;
  expiresAtMs: number;
}

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function fetchAccessToken(options: ServiceAccountOptions): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.clientEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  const { status, body } = await sendStoreRequest(options.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
  });
  if (status !== 200) {
    throw new Error(`Google's token endpoint returned status ${status}`);
  }
  const response = tokenResponseSchema.parse(body);
  return { value: response.access_token, expiresAtMs: Date.now() + response.expires_in * 1000 };
}

/** The returned function reuses one OAuth access token until shortly before it expires. */
export function createAccessTokenProvider(options: ServiceAccountOptions): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    if (!token || token.expiresAtMs - EXPIRY_MARGIN_MS <= Date.now()) {
      token = await fetchAccessToken(options);
    }
    return token.value;
  };
}
