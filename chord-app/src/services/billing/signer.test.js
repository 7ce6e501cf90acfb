import { Point, verify } from '@noble/ed25519';
import fc from 'fast-check';

import signer from './signer';
import { PUBLIC_KEY, signed } from './testing/fakeBackend';

const bytes = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));
const good = signed('pro', 'G1.token');

test("it accepts what node signs, and agrees with the library's check on any flipped bit", () => {
  const cases = [fc.stringMatching(/^G1\.\w{1,200}$/), fc.nat(767)];
  fc.assert(
    fc.property(...cases, (code, bit) => {
      const record = signed('pro', code);
      expect(signer.verify(record, PUBLIC_KEY)).toBe(true);

      const flipped = Buffer.from(record.signature + PUBLIC_KEY, 'hex');
      flipped[bit >> 3] ^= 1 << (bit & 7);
      const [signature, key] = [flipped.toString('hex', 0, 64), flipped.toString('hex', 64)];
      const message = Uint8Array.from(
        Buffer.from(`entitlement-v1\npro\npro\n${code}\n${record.verifiedAt}`)
      );
      expect(signer.verify({ ...record, signature }, key)).toBe(
        verify(bytes(signature), message, bytes(key), { zip215: false })
      );
    }),
    { seed: 1, numRuns: 40 }
  );
});

test('it refuses an S that is too large by the order of the group', () => {
  const s = BigInt(`0x${Buffer.from(good.signature.slice(64), 'hex').reverse().toString('hex')}`);
  const large = Buffer.from((s + Point.CURVE().n).toString(16).padStart(64, '0'), 'hex').reverse();
  const signature = good.signature.slice(0, 64) + large.toString('hex');
  expect(signer.verify({ ...good, signature }, PUBLIC_KEY)).toBe(false);
});

test('it refuses a key of small order, under which one signature fits every message', () => {
  const zero = Point.ZERO.toHex();
  expect(signer.verify({ ...good, signature: zero + '00'.repeat(32) }, zero)).toBe(false);
});

test('it never multiplies the base point itself, which would build its table', () => {
  const multiply = jest.spyOn(Point.prototype, 'multiply');
  signer.verify(good, PUBLIC_KEY);
  expect(multiply).toHaveBeenCalled();
  expect(multiply.mock.contexts.some((point) => point.equals(Point.BASE))).toBe(false);
});
