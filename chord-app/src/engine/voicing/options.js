import { FAMILY_RULES } from './familyRows.js';
import { DEFAULT_REACH, REACHES } from './hands.js';

export const FAMILIES = ['standard', ...Object.keys(FAMILY_RULES)];
export const LEADINGS = ['nearest', 'smooth'];

/** The values of each option that a Progression stores. A null colour is the family's own. */
export const VOICING_CHOICES = {
  family: FAMILIES,
  leading: LEADINGS,
  autoInversions: [false, true],
  colour: [null, 'plain', 'rich', 'altered'],
  register: [-2, -1, 0, 1, 2],
  bass: [true, false],
};

export const DEFAULT_VOICING = Object.freeze({
  family: 'standard',
  leading: 'nearest',
  autoInversions: false,
  colour: null,
  register: 0,
  bass: true,
});

export const PRESETS = Object.freeze({
  close: DEFAULT_VOICING,
  jazz: Object.freeze({ ...DEFAULT_VOICING, family: 'rootless', leading: 'smooth' }),
});

const DEFAULTS = { ...DEFAULT_VOICING, reach: DEFAULT_REACH, loop: false };
const CHOICES = Object.entries({ ...VOICING_CHOICES, reach: REACHES, loop: [false, true] });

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
