import { HIGHEST_NOTE, LOWEST_NOTE, pitchClass } from './degrees.js';
import { hasSlashBass } from './harmony.js';
import { keyOf, spelledIn } from './keys.js';

/** Notes moved by some semitones and then by the fewest octaves onto the keyboard, or null. */
function movedNotes(notes, semitones) {
  const under = LOWEST_NOTE - Math.min(...notes) - semitones;
  const over = Math.max(...notes) + semitones - HIGHEST_NOTE;
  const octaves = under > 0 ? Math.ceil(under / 12) : -Math.ceil(Math.max(over, 0) / 12);
  const moved = notes.map((note) => note + semitones + 12 * octaves);
  return moved.every((note) => note >= LOWEST_NOTE && note <= HIGHEST_NOTE) ? moved : null;
}

function movedChord(chord, semitones, key) {
  if (pitchClass(semitones) === 0) return chord;
  return spelledIn(key, {
    ...chord,
    root: pitchClass(chord.root + semitones),
    ...(hasSlashBass(chord) && { bass: pitchClass(chord.bass + semitones) }),
  });
}

/**
 * Steps in another key, with their chords spelled for it, and their pins and top notes moved along.
 * Dm7 G7 Cmaj7 up 4 is F♯m7 B7 Emaj7.
 */
export function transposeSteps(steps, semitones) {
  if (!Array.isArray(steps)) throw new TypeError('Invalid steps: expected an array');
  if (!Number.isInteger(semitones)) {
    throw new RangeError(`Invalid semitones: ${JSON.stringify(semitones)} is not a whole number`);
  }
  const chords = steps.map((step) => step.chord).filter((chord) => chord !== null);
  if (chords.length === 0) return steps.slice();
  const { tonic, minor } = keyOf(chords);
  const key = { tonic: pitchClass(tonic + semitones), minor };
  return steps.map((step) => {
    if (step.chord === null) return step;
    const { chord, voicingNotes, topNote } = step;
    const pin = voicingNotes && movedNotes(voicingNotes, semitones);
    // A top note that its pin holds stays with the pin.
    const pinnedTop = pin?.[voicingNotes.indexOf(topNote)];
    return {
      ...step,
      chord: movedChord(chord, semitones, key),
      ...(voicingNotes && { voicingNotes: pin }),
      ...(topNote && { topNote: pinnedTop ?? movedNotes([topNote], semitones)[0] }),
    };
  });
}
