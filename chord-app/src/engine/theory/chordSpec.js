import { degrees } from './degrees.js';

/**
 * @typedef {object} ChordSpec
 * @property {number} root A pitch class; C is 0.
 * @property {'flat'|'sharp'} spelling Spells a root on a black key.
 * @property {string} quality One of QUALITIES.
 * @property {number} inversion
 * @property {number[]} extensions
 * @property {string[]} alterations
 * @property {number} octaveShift
 * @property {string} spread
 * @property {number} [bass] The pitch class of a slash bass that no inversion gives.
 * @property {2|4} [sus] Takes the place of the third of a 6 or a maj7.
 * @property {Array<3|5>} [omit] The third of a 6, maj7 or dim7, or a perfect fifth.
 * @property {string[]} [written] The WRITTEN_FORMS that its writer chose.
 * @property {string} [letter] The letter of a root written C♭, F♭, E♯ or B♯.
 */

export const QUALITY_TONES = new Map(
  [
    ['maj', 'R 3 5'],
    ['min', 'R b3 5'],
    ['dim', 'R b3 b5'],
    ['aug', 'R 3 #5'],
    ['sus2', 'R 2 5'],
    ['sus4', 'R 4 5'],
    ['7', 'R 3 5 b7'],
    ['maj7', 'R 3 5 7'],
    ['m7', 'R b3 5 b7'],
    ['m7b5', 'R b3 b5 b7'],
    ['dim7', 'R b3 b5 bb7'],
    ['mMaj7', 'R b3 5 7'],
    ['6', 'R 3 5 6'],
    ['m6', 'R b3 5 6'],
    ['7sus4', 'R 4 5 b7'],
    ['5', 'R 5'],
    ['7sus2', 'R 2 5 b7'],
    ['7no3', 'R 5 b7'],
  ].map(([quality, ids]) => [quality, degrees(ids)])
);

export const QUALITIES = [...QUALITY_TONES.keys()];
export const TRIADS = ['maj', 'min', 'dim', 'aug', 'sus2', 'sus4'];
export const EXTENSIONS = [9, 11, 13];
export const ALTERATIONS = ['b5', '#5', 'b9', '#9', '#11', 'b13'];
export const SUSPENSIONS = [2, 4];
export const OMISSIONS = [3, 5];
export const WRITTEN_FORMS = ['add2', 'add4', 'alt'];
export const SPELLINGS = ['flat', 'sharp'];
export const SPREADS = ['close', 'open', 'drop2', 'drop3'];
export const MAX_INVERSION = 3;
export const MAX_OCTAVE_SHIFT = 2;

export const DEFAULT_CHORD = Object.freeze({
  root: 0,
  spelling: 'flat',
  quality: 'maj',
  inversion: 0,
  extensions: Object.freeze([]),
  alterations: Object.freeze([]),
  octaveShift: 0,
  spread: 'close',
});

export const CONFLICTS = [
  ['b5', '#5'],
  [9, 'b9'],
  [9, '#9'],
  [11, '#11'],
  [13, 'b13'],
];

/** The extensions and alterations that a chord's own rule out: C7(♯9) gives [9]. */
export function blockedTones({ extensions, alterations }) {
  const chosen = [...extensions, ...alterations];
  return CONFLICTS.flatMap(([one, other]) => [
    ...(chosen.includes(other) ? [one] : []),
    ...(chosen.includes(one) ? [other] : []),
  ]);
}

export const hasConflict = (chord) =>
  blockedTones(chord).some((tone) => chord.alterations.includes(tone));

/** The triad with this third and fifth, if there is one: ♭3 and ♭5 give 'dim'. */
export const triadWith = (third, fifth) =>
  TRIADS.find((triad) => [third, fifth].every((tone) => QUALITY_TONES.get(triad).includes(tone)));
