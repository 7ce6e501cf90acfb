import * as v from 'valibot';

import { MAX_CODE_LENGTH } from './limits';

// The signed message is a list of lines, so no field may hold a line break.
const word = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength), v.regex(/^\S+$/));

const ENTITLEMENT = v.object({
  status: v.picklist(['pro', 'free']),
  purchaseCode: word(MAX_CODE_LENGTH),
  verifiedAt: word(32),
  signature: v.pipe(v.string(), v.regex(/^[0-9a-f]{128}$/)),
});

/** The entitlement in a stored record or a reply, or null unless the key's owner signed it. */
export function readEntitlement(candidate, publicKey) {
  const { success, output } = v.safeParse(ENTITLEMENT, candidate);
  // Loaded only now: the curve takes a phone some 100 ms to set up, and free users never need it.
  return success && require('./signer').default.verify(output, publicKey) ? output : null;
}
