import { TRIADS } from '../engine';

const FREE_VOICING_COUNT = 3;

const always = () => true;

/**
 * The one table of what is Pro. Each entry says whether a value of that feature needs Pro; the
 * first eight are the ChordSpec's own fields. Store actions enforce it and controls only read it.
 */
export const NEEDS_PRO = {
  quality: (quality) => !TRIADS.includes(quality),
  inversion: (inversion) => inversion !== 0,
  extensions: (extensions) => extensions.length > 0,
  alterations: (alterations) => alterations.length > 0,
  octaveShift: (octaveShift) => octaveShift !== 0,
  spread: (spread) => spread !== 'close',
  bass: (bass) => bass !== null,
  omit: (omit) => omit.length > 0,
  voicingRank: (rank) => rank > FREE_VOICING_COUNT,
  family: (family) => family !== 'standard',
  reach: (reach) => reach !== 'ninth',
  topNote: (note) => note !== null,
  editNotes: always,
  handsAndDegrees: always,
  editProgressions: always,
  exportMidi: always,
};
