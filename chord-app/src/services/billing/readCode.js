import BillingError from './BillingError';
import { MAX_CODE_LENGTH } from './limits';

// Mail and chat apps wrap long codes, and add invisible characters where they do.
const PADDING = /[\s\u00ad\u200b-\u200f\u2060]/g;

/** The code in typed or pasted text: ' G1.ab\ncd ' → 'G1.abcd'. Empty when there is none. */
export function readCode(text) {
  const code = text.replace(PADDING, '');
  if (code.length > MAX_CODE_LENGTH) throw new BillingError('unknownCode');
  return code;
}

/** True for a TestFlight or App Review purchase, which cost nothing. */
export const isSandboxCode = (code) => code.startsWith('S1.');
