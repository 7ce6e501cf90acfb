import isEqual from 'fast-deep-equal';

import { exploreVoicings, listVoicings, noteNames } from '../engine';

/** A family that cannot go as low or high as a chord's octave stops short. So must the number. */
function atListedOctave(chord, options) {
  if (chord.octaveShift === 0) return chord;
  const nearer = { ...chord, octaveShift: chord.octaveShift - Math.sign(chord.octaveShift) };
  const stopsShort = isEqual(listVoicings(chord, options), listVoicings(nearer, options));
  return stopsShort ? atListedOctave(nearer, options) : chord;
}

/**
 * A chord's voicings to choose among, under the options of `listVoicings`. A row is
 * `{ chord, voicing, family, sharesNames }`, the last if another has the same note names.
 */
export function voicingRows(chord, options) {
  const rows = exploreVoicings(atListedOctave(chord, options), options);
  const names = rows.map((row) => noteNames(row.chord, row.voicing.notes).join());
  return rows.map((row, index) => ({
    ...row,
    family: options.family,
    sharesNames: names.indexOf(names[index]) !== names.lastIndexOf(names[index]),
  }));
}
