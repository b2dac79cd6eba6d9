import { X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPair, type JWTPayload, SignJWT } from 'jose';

import { DAY_MS } from '@/server/src/time';

const DER_NULL = new Uint8Array([0x05, 0x00]);

interface CertificateOptions {
  isCa?: boolean;
  markerOid?: string;
  notAfter?: Date;
}

async function issueCertificate(
  name: string,
  { isCa = true, markerOid, notAfter = new Date(Date.now() + DAY_MS) }: CertificateOptions,
  issuer?: { name: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date(Date.now() - 30 * DAY_MS),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { name, privateKey, certificate };
}

/** Creates a root, an intermediate and a leaf in the form of the App Store's signing chain. */
export async function createCertificateChain(
  overrides: { intermediate?: CertificateOptions; leaf?: CertificateOptions } = {},
) {
  const root = await issueCertificate('CN=Test Root', {});
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    { markerOid: '1.2.840.113635.100.6.2.1', ...overrides.intermediate },
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    { isCa: false, markerOid: '1.2.840.113635.100.6.11.1', ...overrides.leaf },
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    x5c,
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
