import { type KeyObject, X509Certificate } from 'node:crypto';

import { getExtensionOids } from './extensionOids';

// Apple's root also signs certificates whose keys developers hold. Only the App Store's own
// chain has both of these marker extensions.
const LEAF_MARKER_OID = '2a864886f76364060b01'; // 1.2.840.113635.100.6.11.1
const INTERMEDIATE_MARKER_OID = '2a864886f76364060201'; // 1.2.840.113635.100.6.2.1

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, date: Date): boolean {
  return new Date(certificate.validFrom) <= date && date <= new Date(certificate.validTo);
}

/** Returns the leaf's public key. The root in `x5c` is ignored in favor of `root`. */
export function verifyCertificateChain(
  x5c: string[],
  root: X509Certificate,
  signedDate: Date,
): KeyObject {
  if (x5c.length !== 3) {
    throw new Error(`x5c must have 3 certificates, received ${x5c.length}`);
  }
  const [leaf, intermediate] = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to the trusted root certificate');
  }
  if (
    !getExtensionOids(leaf).includes(LEAF_MARKER_OID) ||
    !getExtensionOids(intermediate).includes(INTERMEDIATE_MARKER_OID)
  ) {
    throw new Error('x5c lacks an App Store marker extension');
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error('x5c has a certificate that was not valid at signedDate');
  }
  return leaf.publicKey;
}
