import { DEFAULT_CHORD } from './chordSpec.js';
import { pitchClass } from './degrees.js';
import { harmonyOf, hasSlashBass, inversionCount, overBass } from './harmony.js';

const TRIAD_QUALITIES = { 'b3 b5': 'dim', '3 #5': 'aug', b3: 'min', 2: 'sus2', 4: 'sus4' };

/** The slash bass after an edit: it moves with the root, and choosing an inversion clears it. */
function editedBass(chord, changes) {
  if ('bass' in changes) return changes.bass;
  if ('inversion' in changes || !hasSlashBass(chord)) return null;
  return pitchClass(chord.bass + (changes.root ?? chord.root) - chord.root);
}

/** Changes some fields of a chord. An inversion that is gone becomes the highest that remains. */
export function withChanges(chord, changes) {
  const { bass: previous, ...edited } = { ...chord, ...changes };
  const bass = editedBass(chord, changes) ?? null;
  if (bass !== null) return overBass(edited, bass);
  const highest = inversionCount({ ...edited, inversion: 0 }) - 1;
  return { ...edited, inversion: Math.min(edited.inversion, highest) };
}

/** The triad under a chord, in root position: Dm7♭5/F gives Ddim. */
export function plainTriad(chord) {
  const { third, fifth } = harmonyOf({ ...chord, alterations: [] });
  const quality = TRIAD_QUALITIES[`${third?.id} ${fifth.id}`] ?? TRIAD_QUALITIES[third?.id];
  return {
    ...DEFAULT_CHORD,
    root: chord.root,
    spelling: chord.spelling,
    quality: quality ?? 'maj',
  };
}
