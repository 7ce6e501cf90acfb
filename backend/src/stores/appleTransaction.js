import 'reflect-metadata';

import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's root also stands behind developers' certificates. These marks are the App Store's own.
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const issued = (issuer, subject) =>
  issuer.ca && subject.issuer === issuer.subject && subject.verify(issuer.publicKey);
const hasMark = (certificate, oid) => new ParsedCertificate(certificate.raw).getExtension(oid);
const validAt = (timeMs) => (certificate) =>
  Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);

async function verifyTransaction(jws, root) {
  const { x5c } = decodeProtectedHeader(jws);
  assert.equal(x5c.length, 3);
  // The third certificate is the sender's idea of the root, and is ignored.
  const [leaf, intermediate] = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  assert.ok(issued(root, intermediate) && issued(intermediate, leaf));
  assert.ok(hasMark(leaf, LEAF_MARK) && hasMark(intermediate, INTERMEDIATE_MARK));
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = decodeJwt(jws);
  // Judged at signing: a phone may hold a transaction for longer than its certificate lasts.
  assert.ok([leaf, intermediate, root].every(validAt(transaction.signedDate)));
  return transaction;
}

/** The transaction inside a JWS, or null unless the App Store signed it under the given root. */
export const readTransaction = (jws, root) => verifyTransaction(jws, root).catch(() => null);
