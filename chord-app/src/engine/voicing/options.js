import { FAMILY_RULES } from './familyRows.js';
import { DEFAULT_REACH, REACHES } from './hands.js';

export const FAMILIES = ['standard', ...Object.keys(FAMILY_RULES)];
export const LEADINGS = ['nearest', 'smooth'];

export const DEFAULT_VOICING = Object.freeze({
  family: 'standard',
  leading: 'nearest',
  autoInversions: false,
});

const DEFAULTS = { ...DEFAULT_VOICING, reach: DEFAULT_REACH, loop: false };
const CHOICES = Object.entries({
  family: FAMILIES,
  leading: LEADINGS,
  autoInversions: [false, true],
  reach: REACHES,
  loop: [false, true],
});

/** Fills in the defaults. Throws an error that names an option with an unknown value. */
export function readOptions(options) {
  const read = {};
  for (const [name, choices] of CHOICES) {
    read[name] = options?.[name] ?? DEFAULTS[name];
    if (!choices.includes(read[name])) {
      throw new RangeError(`Invalid option: ${name} must be one of ${choices.join(', ')}`);
    }
  }
  return read;
}
