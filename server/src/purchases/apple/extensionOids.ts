import type { X509Certificate } from 'node:crypto';

// The `extensions [3]` field of TBSCertificate (RFC 5280, section 4.1).
const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

interface DerElement {
  tag: number;
  content: Buffer;
}

/** Splits DER bytes into consecutive tag-length-value elements. */
function readElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const tag = bytes[offset];
    let length = bytes[offset + 1];
    offset += 2;
    if (length >= LONG_LENGTH_FLAG) {
      const lengthByteCount = length - LONG_LENGTH_FLAG;
      length = bytes.readUIntBE(offset, lengthByteCount);
      offset += lengthByteCount;
    }
    elements.push({ tag, content: bytes.subarray(offset, offset + length) });
    offset += length;
  }
  return elements;
}

/** Returns each extension's DER-encoded OID in hex. `node:crypto` does not expose extensions. */
export function getExtensionOids(certificate: X509Certificate): string[] {
  const [signedCertificate] = readElements(certificate.raw);
  const [tbsCertificate] = readElements(signedCertificate.content);
  const field = readElements(tbsCertificate.content).find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!field) {
    return [];
  }
  const [extensions] = readElements(field.content);
  return readElements(extensions.content).map((extension) => {
    const [oid] = readElements(extension.content);
    return oid.content.toString('hex');
  });
}
