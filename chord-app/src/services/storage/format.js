export const FORMAT_VERSION = 2;

/**
 * Why something cannot be read.
 * @typedef {'damaged' | 'newer'} Problem
 */

export const DAMAGED = { problem: 'damaged' };

export const encode = (fields) => JSON.stringify({ version: FORMAT_VERSION, ...fields });

/** Gives `{ stored }` for JSON in this format or an older one, or else `{ problem }`. */
export function decode(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return DAMAGED;
  }
  if (!Number.isInteger(stored?.version) || stored.version < 1) return DAMAGED;
  return stored.version > FORMAT_VERSION ? { problem: 'newer' } : { stored };
}
