import { LETTER_PITCHES, LETTERS, pitchClass } from './degrees.js';
import { degreeOf, harmonyOf } from './harmony.js';

export const isBlackKey = (note) => !LETTER_PITCHES.includes(pitchClass(note));

// A spelled note is a letter (an index of LETTERS) and a number of sharps, negative for flats.
function spellKey(note, spelling) {
  const sharps = isBlackKey(note) ? (spelling === 'sharp' ? 1 : -1) : 0;
  return { letter: LETTER_PITCHES.indexOf(pitchClass(note - sharps)), sharps };
}

const spellOn = (letter, note) => ({
  letter,
  sharps: pitchClass(note - LETTER_PITCHES[letter] + 6) - 6,
});

/** A chord's `letter` counts only while its root is a semitone from it. */
function spellRoot({ root, spelling, letter }) {
  const written = letter && spellOn(LETTERS.indexOf(letter), root);
  return written && Math.abs(written.sharps) === 1 ? written : spellKey(root, spelling);
}

const spellInChord = (chord, note) =>
  spellOn((spellRoot(chord).letter + degreeOf(chord, note).letters) % 7, note);

const write = ({ letter, sharps }) =>
  LETTERS[letter] + (sharps > 0 ? '♯' : '♭').repeat(Math.abs(sharps));

// The octave follows the letter: MIDI 71 is B4, but C♭5.
const writeWithOctave = (spelled, note) =>
  write(spelled) + (Math.floor((note - spelled.sharps) / 12) - 1);

/** The piano key behind a double accidental, or null if the spelling needs no help. */
const plainKey = ({ sharps }, note) =>
  Math.abs(sharps) > 1 ? spellKey(note, sharps > 0 ? 'sharp' : 'flat') : null;

export function checkNotes(notes) {
  if (!Array.isArray(notes) || !notes.every((note) => Number.isInteger(note) && note >= 0)) {
    throw new RangeError(`Invalid notes: ${JSON.stringify(notes)} is not a list of MIDI numbers`);
  }
}

/** pitchName(10, 'flat') is 'B♭'. */
export const pitchName = (note, spelling) => write(spellKey(note, spelling));

export const rootName = (chord) => write(spellRoot(chord));

/** keyName(61, 'sharp') is 'C♯4'. */
export const keyName = (note, spelling) => writeWithOctave(spellKey(note, spelling), note);

/** A note's name by its degree, with no double accidental: the seventh of Cdim7 is 'A'. */
export function shortName(chord, note) {
  const spelled = spellInChord(chord, note);
  return write(plainKey(spelled, note) ?? spelled);
}

/** Names notes by their degrees: Cdim7 gives C, E♭, G♭, B♭♭(A), or C4, E♭4… with `octaves`. */
export function noteNames(chord, notes, { octaves = false } = {}) {
  harmonyOf(chord);
  checkNotes(notes);
  const name = octaves ? writeWithOctave : write;
  return notes.map((note) => {
    const spelled = spellInChord(chord, note);
    const key = plainKey(spelled, note);
    return name(spelled, note) + (key ? `(${name(key, note)})` : '');
  });
}

/** C9 as 60 64 70 74 gives R, 3, ♭7, 9. */
export function noteDegrees(chord, notes) {
  harmonyOf(chord);
  checkNotes(notes);
  return notes.map((note) => degreeOf(chord, note).label);
}
