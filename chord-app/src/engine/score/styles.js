/*
 * A style says which notes are struck on each eighth of a step. It is given the voicing, each
 * eighth's place in the bar (0 is the downbeat, 2 the second beat) and whether the lowest note is
 * the bass, and answers with one list of notes for each eighth.
 */

const block = (notes, places) => places.map((_, index) => (index === 0 ? notes : []));

// With too few eighths the last takes all that remain, so that no note goes unheard.
const up = (notes, places) =>
  places.map((_, index) =>
    index === places.length - 1 && index < notes.length
      ? notes.slice(index)
      : [notes[index % notes.length]]
  );

const down = (notes, places) => up([...notes].reverse(), places).map((struck) => struck.reverse());

/** The bass on each downbeat and at the step's onset; `chordOf(notes)` on the given beats. */
function bassAndChord(beats, chordOf) {
  const isChordBeat = (place) => beats.includes(place / 2 + 1);
  return (notes, places, hasBass) =>
    places.map((place, index) => {
      if (index === 0 && (isChordBeat(place) || !places.some(isChordBeat))) return notes;
      if (isChordBeat(place)) return hasBass ? chordOf(notes) : notes;
      return hasBass && (index === 0 || place === 0) ? [notes[0]] : [];
    });
}

export const PATTERNS = {
  block,
  up,
  down,
  pop: bassAndChord([2, 4], (notes) => notes.slice(1)),
  waltz: bassAndChord([2, 3], (notes) => notes),
};

export const STYLES = Object.keys(PATTERNS);

/** The beats in one bar of a style. 'waltz' → 3 */
export const barBeats = (style) => (style === 'waltz' ? 3 : 4);
