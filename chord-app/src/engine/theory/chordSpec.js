import { DEGREES, degrees, FIFTHS, SEVENTHS } from './degrees.js';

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
export const EXTENSIONS = [9, 11, 13];
export const ALTERATIONS = ['b5', '#5', 'b9', '#9', '#11', 'b13'];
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

const CONFLICTS = [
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

/** Every degree of a chord, ascending, octave doublings included: sus2 with 9 is R 2 5 9. */
export function stackOf({ quality, extensions, alterations }) {
  const named = [...extensions, ...alterations].map((id) => DEGREES[id]);
  const altersFifth = named.some((tone) => FIFTHS.includes(tone));
  const base = QUALITY_TONES.get(quality).filter((tone) => !(altersFifth && FIFTHS.includes(tone)));
  const impliesSeventh = extensions.includes(13) && !base.some((tone) => SEVENTHS.includes(tone));
  const stack = new Set([...base, ...named, ...(impliesSeventh ? [DEGREES.b7] : [])]);
  return [...stack].sort((a, b) => a.semitones - b.semitones);
}

/** One tone for each pitch class of a stack, named by its lower degree. */
export const distinctTones = (stack) =>
  stack.filter((tone) => stack.find((other) => other.interval === tone.interval) === tone);
