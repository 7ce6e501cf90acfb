import { createHmac, timingSafeEqual } from 'node:crypto';

export const APPLE_CODE = /^A1\.(\d{1,20})\.[0-9a-f]{24}$/;

/**
 * `A1.<transaction id>.<96-bit HMAC>`. Ids are guessable, hence the HMAC. It covers the
 * environment, so that a free Sandbox purchase never yields the code of a paid one.
 */
export function makeAppleCode({ transactionId, environment }, secret) {
  const hmac = createHmac('sha256', secret).update(`${environment}\n${transactionId}`);
  return `A1.${transactionId}.${hmac.digest('hex').slice(0, 24)}`;
}

/** The Production transaction that a well-formed code stands for, or null if we never gave it. */
export function readAppleCode(code, secret) {
  const transaction = { transactionId: APPLE_CODE.exec(code)[1], environment: 'Production' };
  const expected = makeAppleCode(transaction, secret);
  return timingSafeEqual(Buffer.from(code), Buffer.from(expected)) ? transaction : null;
}
