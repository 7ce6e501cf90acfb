import { harmonyOf } from '../theory/harmony.js';
import { contextsOf, noContext } from './colour/context.js';
import { paletteOf } from './colour/palette.js';
import { FAMILY_TABLE } from './families/index.js';
import { REACH_SEMITONES } from './hands.js';

// Each register from −2 to 2, in semitones: about a third a step.
const REGISTER_SHIFTS = [-7, -4, 0, 4, 7];
const USUAL_CENTRE = 63;

/** A family that is made of tensions colours a lone triad as it would one among sevenths. */
export const contextAlone = ({ family }) => noContext(FAMILY_TABLE[family].colour === 'rich');

/** The Context of each chord. Plain voicings add nothing, so they need none. */
export function contextsFor(chords, options) {
  if (options.colour !== 'plain') return contextsOf(chords, options.loop);
  return new Array(chords.length).fill(contextAlone(options));
}

/** The Ask for a chord, under options that have been read. */
export const askFor = (
  chord,
  topNote,
  context,
  { colour, reach, register, bass, centre = USUAL_CENTRE }
) => ({
  chord,
  palette: paletteOf(harmonyOf(chord), context, colour),
  topNote,
  reach: REACH_SEMITONES[reach],
  shift: REGISTER_SHIFTS[register + 2],
  centre,
  hasBass: bass,
});
