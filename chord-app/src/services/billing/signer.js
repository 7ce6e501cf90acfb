import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// Phones have no WebCrypto, so the library is given a hash of its own.
ed25519.hashes.sha512 = sha512;

const messageOf = ({ status, purchaseCode, verifiedAt }) =>
  utf8ToBytes(`entitlement-v1\npro\n${status}\n${purchaseCode}\n${verifiedAt}`);

const { Point } = ed25519;
const littleEndian = (bytes) => BigInt(`0x${bytesToHex(Uint8Array.from(bytes).reverse())}`);

/**
 * RFC 8032's check, [8](R + [k]A − [S]B) = 0, as strict as the library's with `zip215: false`. Its
 * `verify` first tabulates 4,224 multiples of B, which costs several times the check. −B has no table.
 */
function isSigned(signature, message, key) {
  const nonce = signature.subarray(0, 32);
  const [R, A] = [nonce, key].map((bytes) => Point.fromBytes(bytes, false));
  const k = littleEndian(sha512(concatBytes(nonce, key, message))) % Point.CURVE().n;
  const minusSB = Point.BASE.negate().multiplyUnsafe(littleEndian(signature.subarray(32)));
  return !A.isSmallOrder() && R.add(A.multiplyUnsafe(k)).add(minusSB).isSmallOrder();
}

/** Ed25519 over an entitlement. Keys and signatures are hexadecimal. */
const signer = {
  sign: (claim, secretKey) => ({
    ...claim,
    signature: bytesToHex(ed25519.sign(messageOf(claim), hexToBytes(secretKey))),
  }),

  verify(record, publicKey) {
    try {
      return isSigned(hexToBytes(record.signature), messageOf(record), hexToBytes(publicKey));
    } catch {
      // The library throws for a point that is off the curve, and for an S that is out of range.
      return false;
    }
  },
};

export default signer;
