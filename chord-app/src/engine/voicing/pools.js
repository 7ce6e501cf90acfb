import { createMemo } from '../memo.js';
import { DEGREES, HIGHEST_NOTE, isTension, pitchClass } from '../theory/degrees.js';
import { harmonyOf, inversionCount } from '../theory/harmony.js';
import { askFor } from './asks.js';
import { paletteOf } from './colour/palette.js';
import { firstRate, inversionCost } from './costs.js';
import { FAMILY_TABLE, familyFor, lastResort, ownRows } from './families/index.js';
import { choosesInversion, isPinned } from './pins.js';
import { clearestRows, MAX_ROWS } from './rows.js';

/**
 * What one step may sound as. Equal steps share one pool.
 *
 * @typedef {object} Pool
 * @property {number} id
 * @property {object[]} candidates Rows.
 * @property {object} opener The candidate that nearest leading starts on.
 * @property {string} chordKey Equal for a repeated chord.
 * @property {?number} seventh The pitch class that wants to fall.
 * @property {Set<number>} pitches The pitch classes that the chord has.
 */

// With automatic inversions, each inversion offers only its best rows.
const ROWS_PER_INVERSION = 10;
// Smooth leading weighs every pair of neighbouring candidates, so it takes only the best rows.
const SMOOTH_ROWS = 20;

const remember = createMemo(2048);
let poolCount = 0;

function createPool(chord, candidates, opener) {
  const { key, seventh, sounding } = harmonyOf(chord);
  const pitchOf = (tone) => pitchClass(chord.root + tone.interval);
  return {
    id: poolCount++,
    candidates,
    opener,
    chordKey: `${key} ${chord.root}`,
    seventh: seventh && seventh !== DEGREES[7] ? pitchOf(seventh) : null,
    pitches: new Set(sounding.map(pitchOf)),
  };
}

/** The chord and its inversions on anything but a tension. */
const positionsOf = (chord) =>
  harmonyOf(chord)
    .tones.slice(0, inversionCount(chord))
    .filter((tone) => !isTension(tone))
    .map((_, inversion) => ({ ...chord, inversion }));

/** What leading may choose among for one of `positions` inversions. */
function choicesFor(ask, family, positions, leading) {
  const { choices, smoothRows = SMOOTH_ROWS } = FAMILY_TABLE[family];
  const listed = positions > 1 ? ROWS_PER_INVERSION : MAX_ROWS;
  const share = Math.floor(smoothRows / positions);
  const rows =
    leading === 'smooth'
      ? ownRows(family, ask, Math.min(listed, 2 * share)).slice(0, share)
      : ownRows(family, ask, listed).slice(0, ask.topNote === null ? listed : Infinity);
  const all = ask.topNote === null && choices ? choices(rows, ask) : rows;
  const extra = positions > 1 ? inversionCost(ask.chord.inversion) : 0;
  return extra === 0 ? all : all.map((row) => ({ ...row, cost: row.cost + extra }));
}

function gather(chord, topNote, context, options, inverts) {
  const positions = inverts ? positionsOf(chord) : [chord];
  const asks = positions.map((position) => askFor(position, topNote, context, options));
  const family = familyFor(asks[0].palette, options.family);
  const own = asks
    .filter(({ palette }) => FAMILY_TABLE[family].suits(palette))
    .flatMap((ask) => choicesFor(ask, family, asks.length, options.leading));
  const rows = own.length > 0 ? own : lastResort(family, asks[0]).slice(0, SMOOTH_ROWS);
  // Only a melody under the lowest bass leaves nothing.
  if (rows.length === 0) return gather(chord, null, context, options, inverts);
  const takesAny = options.leading === 'smooth' || FAMILY_TABLE[family].ranksByOrder;
  const clear = clearestRows(rows);
  return createPool(chord, takesAny ? clear : firstRate(clear), rows[0]);
}

/** A step's melody note; null if it has none, or one that is off the keyboard. */
export function topNoteOf({ topNote = null }) {
  if (topNote === null) return null;
  if (Number.isInteger(topNote) && topNote > 0) return topNote > HIGHEST_NOTE ? null : topNote;
  throw new RangeError(`Invalid step: topNote cannot be ${JSON.stringify(topNote)}`);
}

/** The Pool of each step, given each one's Context. */
export function poolsOf(steps, contexts, options) {
  const optionsKey = Object.values({ ...options, loop: null, autoInversions: null }).join();
  return steps.map((step, index) => {
    const { chord, voicingNotes } = step;
    const topNote = topNoteOf(step);
    const harmony = harmonyOf(chord);
    if (isPinned(step, options)) {
      const pin = { notes: voicingNotes.slice(), cost: 0 };
      const key = `${harmony.key} ${chord.root} pinned ${pin.notes}`;
      return remember(key, () => createPool(chord, [pin], pin));
    }
    // Automatic inversions start from root position, which is what makes the first chord clear.
    const inverts = index > 0 && choosesInversion(chord, options);
    const context = contexts[index];
    // Each inversion has a palette of its own, so then the whole context counts.
    const tones = inverts
      ? `${harmony.key} ${context.key}`
      : paletteOf(harmony, context, options.colour).key;
    const key = `${tones} ${chord.root} ${chord.octaveShift} ${chord.spread} ${topNote} ${inverts}`;
    return remember(`${key} ${optionsKey}`, () =>
      gather(chord, topNote, context, options, inverts)
    );
  });
}
