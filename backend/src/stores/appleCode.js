import { createHmac, timingSafeEqual } from 'node:crypto';

export const APPLE_CODE = /^([AS])1\.(\d{1,20})\.[0-9a-f]{24}$/;

/**
 * `A1.<transaction id>.<96-bit HMAC>`, or `S1.…` for the Sandbox. Ids are guessable, hence the
 * HMAC. It covers the environment, so that a free Sandbox purchase never yields a paid one's code.
 */
export function makeAppleCode({ transactionId, environment }, secret) {
  const hmac = createHmac('sha256', secret).update(`${environment}\n${transactionId}`);
  const mark = environment === 'Sandbox' ? 'S' : 'A';
  return `${mark}1.${transactionId}.${hmac.digest('hex').slice(0, 24)}`;
}

/** The transaction that a well-formed code stands for, or null if we never gave it. */
export function readAppleCode(code, secret) {
  const [, mark, transactionId] = APPLE_CODE.exec(code);
  const transaction = { transactionId, environment: mark === 'S' ? 'Sandbox' : 'Production' };
  const expected = makeAppleCode(transaction, secret);
  return timingSafeEqual(Buffer.from(code), Buffer.from(expected)) ? transaction : null;
}
