import { COLOURS } from './colour/tensions.js';
import { FAMILIES, FAMILY_TABLE } from './families/index.js';
import { DEFAULT_REACH, REACHES } from './hands.js';

export const LEADINGS = ['nearest', 'smooth'];

/** The values of each option that a Progression stores. A null colour is the family's own. */
export const VOICING_CHOICES = {
  family: FAMILIES,
  leading: LEADINGS,
  autoInversions: [false, true],
  colour: [null, ...COLOURS],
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

const smooth = (options) => Object.freeze({ ...DEFAULT_VOICING, leading: 'smooth', ...options });

/** Sets of options for `leadVoices` and `listVoicings`. None inverts: the bass line is the song's. */
export const PRESETS = Object.freeze({
  close: DEFAULT_VOICING,
  pop: smooth({ family: 'pop' }),
  solo: smooth({ family: 'solo' }),
  jazz: smooth({ family: 'rootless' }),
  leftHand: smooth({ family: 'rootless', bass: false }),
});

const DEFAULTS = { ...DEFAULT_VOICING, reach: DEFAULT_REACH, loop: false };
const CHOICES = Object.entries({ ...VOICING_CHOICES, reach: REACHES, loop: [false, true] });

/** The colour in which a Progression's options voice. */
export const colourOf = ({ colour, family }) => colour ?? FAMILY_TABLE[family].colour ?? 'plain';

/** Fills in the defaults. Throws an error that names an option with an unknown value. */
export function readOptions(options) {
  const read = {};
  for (const [name, choices] of CHOICES) {
    read[name] = options?.[name] ?? DEFAULTS[name];
    if (!choices.includes(read[name])) {
      const named = choices.filter((choice) => choice !== null).join(', ');
      throw new RangeError(`Invalid option: ${name} must be one of ${named}`);
    }
  }
  read.colour = colourOf(read);
  // With no bass there is nothing to invert.
  read.autoInversions &&= read.bass;
  return read;
}

/** The name of the preset that some options amount to, in any register; or null. */
export function presetOf(options) {
  const outline = (each) => JSON.stringify(readOptions({ ...each, register: 0 }));
  return Object.keys(PRESETS).find((name) => outline(PRESETS[name]) === outline(options)) ?? null;
}

/** A Progression's options in another family, with automatic inversions if it needs them. */
export function inFamily(options, family) {
  const { inverts = false } = FAMILY_TABLE[family];
  const wasForFamily = FAMILY_TABLE[options.family].inverts;
  return {
    ...options,
    family,
    autoInversions: inverts || (options.autoInversions && !wasForFamily),
  };
}

/** The options under which a stored Progression is voiced, for a hand of some reach. */
export const leadingOptions = ({ voicing, loop }, reach) => ({ ...voicing, loop, reach });
