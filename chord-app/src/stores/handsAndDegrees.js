import { noteDegrees } from '../engine';
import { useLocks } from './gate';

/**
 * The only source of what a keyboard may show of a voicing beside its notes: its `hands` and, given
 * its chord, its `degrees`. Null without Pro.
 */
export function useHandsAndDegrees(voicing, chord) {
  if (useLocks()('handsAndDegrees')) return null;
  return { hands: voicing?.hands, degrees: chord && voicing && noteDegrees(chord, voicing.notes) };
}
