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
  // Loaded only now, since free users never need the curve.
  return success && require('./signer').default.verify(output, publicKey) ? output : null;
}

/** The purchase code in a damaged record's text, for the user to restore with. Else empty. */
export const salvageCode = (text) =>
  /"purchaseCode":"([\w.-]+)"/.exec(text)?.[1].slice(0, MAX_CODE_LENGTH) ?? '';
