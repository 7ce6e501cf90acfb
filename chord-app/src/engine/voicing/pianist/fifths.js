import { countMuddy } from '../measures.js';

const NINTH = 14;
const TWO_FIFTHS = [0, 7, NINTH];

/**
 * A Search's voicings that have two stacked fifths in each hand, a step apart: Am11 as A E B and
 * C G D. Every jazz pianist knows the sound, but it is too rare for fitted weights to find it.
 */
export function stackedFifths({ outerNotes, roles, needed, reach }) {
  if (reach < NINTH) return [];
  return outerNotes
    .filter(([bass, top]) => [1, 2].includes(top - bass - 2 * NINTH))
    .map(([bass, top]) => [bass, top - NINTH].flatMap((low) => TWO_FIFTHS.map((n) => low + n)))
    .filter((notes) => {
      const tones = notes.reduce((set, note) => set | (1 << (note % 12)), 0);
      return (
        notes.every((note) => roles[note % 12]) && (needed & ~tones) === 0 && !countMuddy(notes)
      );
    });
}
