import { createMemo } from '../memo.js';
import { pitchClass } from '../theory/degrees.js';
import { bassOf, harmonyOf, hasSlashBass } from '../theory/harmony.js';
import { FAMILIES } from './families/index.js';
import { listVoicings } from './lists.js';
import { inRange, sameNotes, transpose } from './measures.js';

// Only these share their notes between the hands in a way of their own.
const FAMILIES_WITH_FORMS = ['rootless', 'upperStructure', 'quartal', 'shell', 'twoHand'];

const remember = createMemo(1024);

export const choosesInversion = (chord, { autoInversions }) =>
  autoInversions && chord.inversion === 0 && !hasSlashBass(chord);

/** Whether a step's `voicingNotes` can stand: ascending, in range, and over the right bass. */
export function isPinned({ chord, voicingNotes: notes }, options) {
  if (!Array.isArray(notes) || notes.length === 0 || !inRange(notes)) return false;
  if (!notes.every((note, i) => Number.isInteger(note) && (i === 0 || note > notes[i - 1]))) {
    return false;
  }
  if (!options.bass || pitchClass(notes[0]) === bassOf(chord)) return true;
  const interval = pitchClass(notes[0] - chord.root);
  return (
    choosesInversion(chord, options) && harmonyOf(chord).tones.some((t) => t.interval === interval)
  );
}

/**
 * The family whose hands and form a pin has: the one that it was chosen from or, if the step does
 * not say, the first that lists those notes in some octave.
 */
export function familyOfPin({ voicingNotes: notes, voicingFamily }, chord, options) {
  if (FAMILIES.includes(voicingFamily)) return voicingFamily;
  const { family: own, bass } = options;
  const atRest = { ...chord, octaveShift: 0 };
  const isPin = (row) => {
    const distance = notes[0] - row.notes[0];
    return distance % 12 === 0 && sameNotes(transpose(row.notes, distance), notes);
  };
  const lists = (family) => listVoicings(atRest, { family, bass, reach: 'tenth' }).some(isPin);
  const key = `${own} ${bass} ${harmonyOf(chord).key} ${chord.root} ${chord.spread} ${notes}`;
  return remember(key, () => [own, ...FAMILIES_WITH_FORMS].find(lists) ?? own);
}
