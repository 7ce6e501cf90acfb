import { sign } from 'node:crypto';

export const PRODUCT_ID = 'pro';

/** The record that the app keeps and checks offline. Released apps depend on this exact message. */
export function signEntitlement({ status, purchaseCode }, privateKey) {
  const verifiedAt = new Date().toISOString();
  const message = `entitlement-v1\n${PRODUCT_ID}\n${status}\n${purchaseCode}\n${verifiedAt}`;
  const signature = sign(null, Buffer.from(message), privateKey).toString('hex');
  return { status, purchaseCode, verifiedAt, signature };
}
