import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// Phones have no WebCrypto, so the library is given a hash of its own.
ed25519.hashes.sha512 = sha512;

const messageOf = ({ status, purchaseCode, verifiedAt }) =>
  utf8ToBytes(`entitlement-v1\npro\n${status}\n${purchaseCode}\n${verifiedAt}`);

/** Ed25519 over an entitlement. Keys and signatures are hexadecimal. */
const signer = {
  sign: (claim, secretKey) => ({
    ...claim,
    signature: bytesToHex(ed25519.sign(messageOf(claim), hexToBytes(secretKey))),
  }),

  verify: (record, publicKey) =>
    ed25519.verify(hexToBytes(record.signature), messageOf(record), hexToBytes(publicKey), {
      zip215: false,
    }),
};

export default signer;
