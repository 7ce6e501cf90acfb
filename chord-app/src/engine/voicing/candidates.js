import { createMemo } from '../memo.js';
import { MAX_OCTAVE_SHIFT, SPREADS } from '../theory/chordSpec.js';
import { DEGREES, isTension, pitchClass } from '../theory/degrees.js';
import { bassOf, harmonyOf, hasSlashBass, inversionCount } from '../theory/harmony.js';
import { FAMILY_RULES, shapeCost } from './familyRows.js';
import { REACHES } from './hands.js';
import { rowsOf, suits } from './lists.js';
import { inRange, leastBy, movedRows, sameNotes, topOf } from './measures.js';
import { rowsUnder } from './melody.js';
import { FAMILIES } from './options.js';

// With automatic inversions, each inversion offers only its best rows, to keep the search small.
const ROWS_PER_INVERSION = 10;
const MIDI_NOTES = 128;
const STANDARD_IDEAL_TOP = 70;
// How far the top note may lie from its ideal, and the cost of each semitone beyond that.
const EASY_REGISTER = 5;
const REGISTER_COST = 3;
// An inversion has to earn its place, and one on the fifth or seventh more so.
const INVERSION_COSTS = [0, 2, 4, 4];

const remember = createMemo(2048);
let poolCount = 0;

const choosesInversion = (chord, { autoInversions }) =>
  autoInversions && chord.inversion === 0 && !hasSlashBass(chord);

/** The chord, and where the engine may choose, its inversions on anything but a tension. */
function positionsOf(chord, options) {
  if (!choosesInversion(chord, options)) return [chord];
  return harmonyOf(chord)
    .tones.slice(0, inversionCount(chord))
    .filter((tone) => !isTension(tone))
    .map((_, inversion) => ({ ...chord, inversion }));
}

function freeRows(chord, family, reach, limit) {
  const rows = rowsOf(chord, family, reach).slice(0, limit);
  if (family !== 'standard') return rows;
  return [...rows, ...movedRows(rows, -1)];
}

/** What a step may sound as. `seventh` is the pitch class that wants to fall, or -1. */
function createPool(chord, candidates, details) {
  const { key, seventh } = harmonyOf(chord);
  const falls = seventh && seventh !== DEGREES[7];
  return {
    id: poolCount++,
    chordKey: key * 12 + chord.root,
    seventh: falls ? pitchClass(chord.root + seventh.interval) : -1,
    candidates,
    opener: candidates[0],
    pinned: false,
    ...details,
  };
}

function gather(chord, topNote, options) {
  const { reach } = options;
  const family = suits(chord, options.family, reach) ? options.family : 'twoHand';
  const idealTop = (FAMILY_RULES[family]?.idealTop ?? STANDARD_IDEAL_TOP) + 12 * chord.octaveShift;
  const positions = positionsOf(chord, options);
  const limit = positions.length > 1 ? ROWS_PER_INVERSION : Infinity;

  const toCandidate = (row, inversion) => ({
    notes: row.notes,
    row,
    cost:
      (row.cost ?? shapeCost(row.notes, row.faults, row.stretch)) +
      REGISTER_COST * Math.max(0, Math.abs(topOf(row.notes) - idealTop) - EASY_REGISTER) +
      INVERSION_COSTS[inversion],
  });
  const collect = (rowsFor) =>
    positions.flatMap((position, i) => rowsFor(position).map((row) => toCandidate(row, i)));

  const topped = topNote === null ? [] : collect((each) => rowsUnder(topNote, each, family, reach));
  const all = topped.length > 0 ? topped : collect((each) => freeRows(each, family, reach, limit));
  const clearest = leastBy(all, ({ row }) => row.muddy);
  return createPool(chord, clearest, { family, opener: topped.length > 0 ? clearest[0] : all[0] });
}

/** A number for all that decides a pool: a string key would cost more than the leading itself. */
function poolKey(chord, topNote, { family, reach, autoInversions }) {
  let key = harmonyOf(chord).key * 12 + chord.root;
  key = key * (2 * MAX_OCTAVE_SHIFT + 1) + chord.octaveShift + MAX_OCTAVE_SHIFT;
  key = key * SPREADS.length + SPREADS.indexOf(chord.spread);
  key = key * FAMILIES.length + FAMILIES.indexOf(family);
  key = key * REACHES.length + REACHES.indexOf(reach);
  key = key * 2 + Number(autoInversions);
  return key * MIDI_NOTES + (topNote ?? 0);
}

/** Whether stored notes can stand for a chord: ascending, in range, and over the right bass. */
function isPin(notes, chord, options) {
  if (!Array.isArray(notes) || notes.length === 0 || !inRange(notes)) return false;
  if (!notes.every((note, i) => Number.isInteger(note) && (i === 0 || note > notes[i - 1]))) {
    return false;
  }
  if (!choosesInversion(chord, options)) return pitchClass(notes[0]) === bassOf(chord);
  return harmonyOf(chord).tones.some((t) => t.interval === pitchClass(notes[0] - chord.root));
}

function pinnedPool(chord, notes, free) {
  return remember(`${free.id} ${notes}`, () => {
    // A pin that is one of the step's own rows keeps that row's hands and name.
    const row = free.candidates.find((each) => sameNotes(each.notes, notes))?.row;
    const pin = { notes: notes.slice(), row: row ?? { notes: notes.slice() }, cost: 0 };
    return createPool(chord, [pin], { family: free.family, pinned: true });
  });
}

function readTopNote({ topNote = null }) {
  if (topNote === null || (Number.isInteger(topNote) && topNote > 0 && topNote < MIDI_NOTES))
    return topNote;
  throw new RangeError(`Invalid step: topNote cannot be ${JSON.stringify(topNote)}`);
}

/**
 * The pool of a step: its `candidates` (`{ notes, row, cost }`), the `opener` that it takes when
 * it comes first, and the `family` that it really uses. Equal steps share one pool.
 */
export function poolOf(step, options, isFirst) {
  const { chord, voicingNotes } = step;
  // Automatic inversions start from root position, which is what makes the first chord clear.
  const leeway = isFirst ? { ...options, autoInversions: false } : options;
  const topNote = readTopNote(step);
  const free = remember(poolKey(chord, topNote, leeway), () => gather(chord, topNote, leeway));
  return isPin(voicingNotes, chord, options) ? pinnedPool(chord, voicingNotes, free) : free;
}
