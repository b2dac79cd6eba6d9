import type { Config } from '../config';
import { createAppleVerifier } from './apple/appleVerifier';
import { APPLE_ROOT_CERTIFICATE } from './apple/rootCertificate';
import { createGoogleVerifier } from './google/googleVerifier';
import type { PurchaseVerifiers } from './purchaseVerifier';

const APPLE_API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const GOOGLE_API_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

export function createVerifiers({ apple, google }: Config): PurchaseVerifiers {
  const verifiers: PurchaseVerifiers = {};
  if (apple) {
    verifiers.apple = createAppleVerifier({
      ...apple,
      apiUrl: APPLE_API_URLS[apple.environment],
      rootCertificate: APPLE_ROOT_CERTIFICATE,
    });
  }
  if (google) {
    verifiers.google = createGoogleVerifier({
      ...google,
      apiUrl: GOOGLE_API_URL,
      tokenUrl: GOOGLE_TOKEN_URL,
    });
  }
  return verifiers;
}
