import { noteDegrees, noteNames } from '../engine';

export const DOT = ' · ';

/** '+1', '0', '−2' */
export const signed = (number) => (number > 0 ? `+${number}` : `${number}`.replace('-', '−'));

export const spelledNotes = (chord, notes, options) => noteNames(chord, notes, options).join('  ');

/** A long symbol, with invisible places to wrap between its parts and not inside them. */
export const wrappable = (symbol) =>
  symbol.length > 11 ? symbol.replace(/,/g, ',\u200b').replace(/[(/]/g, '\u200b$&') : symbol;

/** 'E♭5' */
export const nameWithOctave = (chord, note) => noteNames(chord, [note], { octaves: true })[0];

/** 'C4–G4' */
export const rangeLabel = (chord, { rangeLow, rangeHigh }) =>
  noteNames(chord, [rangeLow, rangeHigh], { octaves: true }).join('–');

/** What sets a Voicing apart: its form, and the tones that it adds to the symbol or omits. */
export function voicingRemarks(t, chord, { form, triad, added, omitted }) {
  const addedDegrees = [...new Set(noteDegrees(chord, added))];
  return [
    form && t(`voicing.form.${form}`),
    triad && t('voicing.triad', { symbol: triad }),
    added.length > 0 && t('voicing.adds', { degrees: addedDegrees.join(', ') }),
    omitted.length > 0 && t('voicing.omits', { degrees: omitted.join(', ') }),
  ].filter(Boolean);
}
