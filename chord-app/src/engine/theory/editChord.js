import { DEFAULT_CHORD, QUALITY_TONES, triadWith } from './chordSpec.js';
import { DEGREES, FIFTHS, pitchClass } from './degrees.js';
import { harmonyOf, hasSlashBass, inversionCount, overBass } from './harmony.js';
import { addedTones, formsOf } from './stack.js';

/** The slash bass after an edit: it moves with the root, and choosing an inversion clears it. */
function editedBass(chord, changes) {
  if ('bass' in changes) return changes.bass;
  if ('inversion' in changes || !hasSlashBass(chord)) return null;
  return pitchClass(chord.bass + (changes.root ?? chord.root) - chord.root);
}

/** The changed fields, with only as much of what the writer chose as still holds. */
function editedFields({ letter, sus, omit, ...chord }, changes) {
  const respelled = 'root' in changes || 'spelling' in changes;
  const { bass, ...edited } = {
    ...chord,
    ...(!respelled && { letter }),
    ...(!('quality' in changes) && { sus, omit }),
    ...changes,
  };
  const altersFifth = edited.alterations.some((id) => FIFTHS.includes(DEGREES[id]));
  const kept = {
    ...edited,
    omit: edited.omit?.filter((degree) => degree !== 5 || !altersFifth),
    written: formsOf(edited),
  };
  for (const field of ['letter', 'sus', 'omit', 'written']) {
    if (kept[field] === undefined || kept[field].length === 0) delete kept[field];
  }
  return kept;
}

/** Changes some fields of a chord. An inversion that is gone becomes the highest that remains. */
export function withChanges(chord, changes) {
  const edited = editedFields(chord, changes);
  const bass = editedBass(chord, changes) ?? null;
  if (bass !== null) return overBass(edited, bass);

  const upright = { ...edited, inversion: 0 };
  // An added 2 or 4 counts among the inversions, so the bass is one place lower once it is gone.
  const before = harmonyOf(chord);
  const stillAdded = addedTones(harmonyOf(upright));
  const gone = addedTones(before).filter(
    (tone) => !stillAdded.includes(tone) && tone.semitones <= before.bass.semitones
  );
  const inversion = changes.inversion ?? edited.inversion - gone.length;
  return { ...edited, inversion: Math.min(inversion, inversionCount(upright) - 1) };
}

/** The triad under a chord, in root position: Dm7♭5/F gives Ddim. */
export function plainTriad(chord) {
  const { third } = harmonyOf(chord);
  const fifth = QUALITY_TONES.get(chord.quality).find((tone) => FIFTHS.includes(tone));
  const quality = triadWith(third, fifth) ?? 'maj';
  return { ...DEFAULT_CHORD, root: chord.root, spelling: chord.spelling, quality };
}
