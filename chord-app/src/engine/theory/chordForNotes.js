import { DEGREES, isTension, pitchClass } from './degrees.js';
import { bassOf, degreeOf, harmonyOf, overBass } from './harmony.js';
import { nameChord } from './nameChord.js';
import { isBlackKey } from './spelling.js';
import { chordSymbol } from './symbols.js';

/**
 * Whether a symbol that stood for the notes `before` still stands for `notes`: no tone has come
 * that it does not name, but for a melody, and none has gone that it needs.
 */
function stillFits(notes, { chord, before, hasBass, hasMelody }) {
  const { tones, sounding, seventh, sixth } = harmonyOf(chord);
  const holds = (some, { interval }) => some.some((n) => pitchClass(n - chord.root) === interval);
  const isKnown = (tone) => sounding.includes(tone) || holds(before, tone);
  const heard = notes.map((note) => degreeOf(chord, note));
  const makesRootless = !hasBass || (Boolean(seventh ?? sixth) && heard.some(isTension));
  const isSpare = (tone) => tone === DEGREES[5] || (tone === DEGREES.R && makesRootless);
  return (
    (hasMelody ? heard.slice(0, -1) : heard).every(isKnown) &&
    tones.every((tone) => holds(notes, tone) || !holds(before, tone) || isSpare(tone))
  );
}

/** A new name with the old chord's octave and spread, and its spelling where that still applies. */
function inPlaceOf({ root, spelling, letter, octaveShift, spread }, name) {
  const spelled =
    name.root === root
      ? { spelling, ...(letter && { letter }) }
      : !isBlackKey(name.root) && { spelling };
  return { ...name, ...spelled, octaveShift, spread };
}

/**
 * What to call ascending `notes` that were set by hand. Gives `{ chord, names }`, where `names` are
 * all the ChordSpecs worth offering, `chord` first. One pitch class or none gives a null `chord`.
 *
 * A `chord` that stood for the notes `before` is kept while they still fit it. The lowest note is
 * the bass, unless `hasBass` is false: then a bassist holds the chord's. With `hasMelody`, the top
 * note may be any.
 */
export function chordForNotes(notes, options) {
  const { chord = null, before = [], hasBass = true, hasMelody = false } = options ?? {};
  const bassist = chord && !hasBass ? [bassOf(chord)] : [];
  const found = nameChord([...bassist, ...notes]);
  if (!chord || found.length === 0) return { chord: found[0] ?? null, names: found };

  const names = found.map((name) => inPlaceOf(chord, name));
  if (before.length === 0 || !stillFits(notes, { chord, before, hasBass, hasMelody })) {
    return { chord: names[0], names };
  }
  const kept = hasBass ? overBass(chord, pitchClass(notes[0])) : chord;
  const others = names.filter((name) => chordSymbol(name) !== chordSymbol(kept));
  return { chord: kept, names: [kept, ...others] };
}
