import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { verifyCertificateChain } from '@/server/src/purchases/apple/certificateChain';
import { APPLE_ROOT_CERTIFICATE } from '@/server/src/purchases/apple/rootCertificate';
import { DAY_MS } from '@/server/src/time';

import { createCertificateChain } from './helpers/certificateChain';

function readCertificate(fileName: string) {
  return new X509Certificate(readFileSync(`${__dirname}/fixtures/${fileName}`));
}

test('the pinned root has the fingerprint of Apple Root CA - G3', () => {
  expect(APPLE_ROOT_CERTIFICATE.fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

test("the App Store's production chain verifies against the pinned root", () => {
  const leaf = readCertificate('apple-leaf.pem');
  const chain = [leaf, readCertificate('apple-intermediate.pem'), APPLE_ROOT_CERTIFICATE];
  const x5c = chain.map(({ raw }) => raw.toString('base64'));

  const publicKey = verifyCertificateChain(x5c, APPLE_ROOT_CERTIFICATE, new Date('2026-06-01'));

  expect(publicKey.equals(leaf.publicKey)).toBe(true);
});

test.each([
  ['a leaf without its marker', { leaf: { markerOid: '1.2.3' } }, 'marker'],
  ['an intermediate without its marker', { intermediate: { markerOid: '1.2.3' } }, 'marker'],
  ['an intermediate that is not a CA', { intermediate: { isCa: false } }, 'does not chain'],
  ['an expired leaf', { leaf: { notAfter: new Date(Date.now() - DAY_MS) } }, 'not valid'],
])('a chain with %s is rejected', async (_title, overrides, expectedMessage) => {
  const { x5c, rootCertificate } = await createCertificateChain(overrides);

  expect(() => verifyCertificateChain(x5c, rootCertificate, new Date())).toThrow(expectedMessage);
});

test('a leaf from another issuer is rejected', async () => {
  const { x5c, rootCertificate } = await createCertificateChain();
  const [otherLeaf] = (await createCertificateChain()).x5c;

  expect(() => verifyCertificateChain(x5c.with(0, otherLeaf), rootCertificate, new Date())).toThrow(
    'does not chain',
  );
});

test('a chain of two certificates is rejected', async () => {
  const { x5c, rootCertificate } = await createCertificateChain();

  expect(() => verifyCertificateChain(x5c.slice(1), rootCertificate, new Date())).toThrow(
    'x5c must have 3 certificates, received 2',
  );
});
