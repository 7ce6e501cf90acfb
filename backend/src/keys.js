import { createPrivateKey, createPublicKey, randomBytes } from 'node:crypto';

// The PKCS #8 header that goes before an Ed25519 seed (RFC 8410).
const ED25519_HEADER = '302e020100300506032b657004220420';

export const importPrivateKey = (seedHex) =>
  createPrivateKey({
    key: Buffer.from(ED25519_HEADER + seedHex, 'hex'),
    format: 'der',
    type: 'pkcs8',
  });

/** A new signing pair and a secret for Apple purchase codes, each 32 bytes in hexadecimal. */
export function makeKeys() {
  const privateKey = randomBytes(32).toString('hex');
  const { x } = createPublicKey(importPrivateKey(privateKey)).export({ format: 'jwk' });
  return {
    privateKey,
    publicKey: Buffer.from(x, 'base64url').toString('hex'),
    codeSecret: randomBytes(32).toString('hex'),
  };
}
