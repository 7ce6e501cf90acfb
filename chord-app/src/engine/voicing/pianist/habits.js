import { DEGREES, isTension } from '../../theory/degrees.js';

// How much pianists like a voicing: the logarithm of its odds, as a sum of fitted weights. The
// weights are read here and nowhere else, so the script that fits them uses these same functions.

export const ROLES = [
  'root',
  'third',
  'fifth',
  'seventh',
  'tension',
  'triadRoot',
  'triadThird',
  'triadFifth',
  'slashBass',
  'foreignMelody',
];

/** The part that a tone plays in a chord. */
export function roleOf({ bass, tones, third, sixth, seventh }, tone) {
  const isTriad = tones.length <= 3;
  if (tone === DEGREES.R) return isTriad ? 'triadRoot' : 'root';
  if (tone === bass) return 'slashBass';
  if (!tones.includes(tone)) return 'foreignMelody';
  if (tone === third) return isTriad ? 'triadThird' : 'third';
  if (tone === seventh || tone === sixth) return 'seventh';
  if (isTension(tone) || tone.letters !== DEGREES[5].letters) return 'tension';
  return isTriad ? 'triadFifth' : 'fifth';
}

/**
 * The tables that go by semitones: each has `size` entries, the first at `from` and the others
 * `step` apart. What lies beyond an end takes that end's entry.
 */
export const SCALES = {
  bass: { from: 36, step: 2, size: 13 },
  top: { from: 55, step: 3, size: 12 },
  span: { from: 10, step: 3, size: 13 },
  register: { from: 42, step: 6, size: 7 },
  overBass: { from: 1, step: 1, size: 20 },
  underTop: { from: 1, step: 1, size: 15 },
  bassOfOctave: { from: 36, step: 6, size: 4 },
  firstGap: { from: 1, step: 1, size: 25 },
  innerGap: { from: 1, step: 1, size: 18 },
  lastGap: { from: 1, step: 1, size: 13 },
};

const SEMITONES = Array.from({ length: 128 }, (_, semitones) => semitones);

/** A style's weights with each scale written out, so that a number of semitones indexes it. */
export function bySemitone(weights) {
  const tables = Object.entries(SCALES).map(([name, { from, step, size }]) => {
    const indexOf = (n) => Math.min(size - 1, Math.max(0, Math.floor((n - from) / step)));
    return [name, SEMITONES.map((n) => weights[name][indexOf(n)])];
  });
  return { ...weights, ...Object.fromEntries(tables) };
}

export const outerScore = (weights, bass, top, topRole) =>
  weights.bass[bass] + weights.top[top] + weights.span[top - bass] + weights.topRole[topRole];

export const innerScore = (weights, note, role, bass, top) =>
  weights.innerRole[role] +
  weights.register[note] +
  weights.overBass[note - bass] +
  weights.underTop[top - note] +
  (note - bass === 12 ? weights.bassOfOctave[bass] : 0);

/** For an inner note whose tone the bass, the top or a lower note has already. */
export const doublingScore = (weights, role) => weights.doubled[role];

/** For going from a `low` note, which has a `role`, straight up to a `high` one. */
export function gapScore(weights, low, role, high, bass, top) {
  const gaps = low === bass ? weights.firstGap : high === top ? weights.lastGap : weights.innerGap;
  return gaps[high - low] + (high - low === 1 ? weights.underSemitone[role] : 0);
}

/** A whole voicing's score, which the search builds up note by note. */
export function scoreOf(weights, notes, roles) {
  const [bass] = notes;
  const top = notes[notes.length - 1];
  let score = outerScore(weights, bass, top, roles[top % 12]);
  for (let i = 1; i < notes.length; i++) {
    const note = notes[i];
    score += gapScore(weights, notes[i - 1], roles[notes[i - 1] % 12], note, bass, top);
    if (note === top) break;
    const doubles = [top, ...notes.slice(0, i)].some((other) => (note - other) % 12 === 0);
    score += innerScore(weights, note, roles[note % 12], bass, top);
    if (doubles) score += doublingScore(weights, roles[note % 12]);
  }
  return score;
}
