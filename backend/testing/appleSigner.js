import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);
const DAY_MS = 24 * 60 * 60 * 1000;

async function certify(subject, issuer, { ca, mark, notAfter }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - 100 * DAY_MS),
    notAfter: notAfter ?? new Date(Date.now() + 100 * DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(ca),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, key: keys.privateKey };
}

export const makeRoot = () => certify('CN=Fake Apple Root', null, { ca: true });

/** Signs as the App Store does, under `root`. `flaws` changes the intermediate or the leaf. */
export async function makeSigner(root, flaws = {}) {
  const intermediate = await certify('CN=Fake Developer Relations', root, {
    ca: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = await certify('CN=Fake Receipt Signing', intermediate, {
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return (transaction) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...transaction })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.key);
}
