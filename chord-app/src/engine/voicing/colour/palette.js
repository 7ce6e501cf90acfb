import { createMemo } from '../../memo.js';
import { DEGREES } from '../../theory/degrees.js';
import { tensionsFor } from './tensions.js';

/**
 * The tones from which a family voices a chord, the same for every root. It has a harmony's
 * `bass`, `third`, `fifth`, `sixth`, `seventh` and `has`, for the tones that are left to sound.
 *
 * @typedef {object} Palette
 * @property {string} key Equal for equal palettes.
 * @property {object[]} tones The written tones that sound, and the added ones.
 * @property {object[]} added
 * @property {object[]} alterations The altered tones, which every voicing must hold.
 * @property {object[]} optional
 * @property {object[]} strong
 */

// Colour fills a chord up to this many tones beside its root and fifth.
const FULL_CHORD = 4;

const byContext = createMemo(2048);
const byTones = createMemo(1024);

const isAltered = (tone) => /^[b#](5|9|11|13)$/.test(tone.id);

/** "alt" asks for an altered ninth, and one will do. */
export const isSpareNinth = ({ isAlt }, tone) => isAlt && tone === DEGREES.b9;

/** The written tones that a pianist leaves out, because another stands a semitone over them. */
function yieldingTones({ third, seventh, has }, added) {
  const hasFlatThirteenth = has('b13') || added.includes(DEGREES.b13);
  return [
    third === DEGREES[3] && seventh && has(11) && third,
    third !== DEGREES.b3 && hasFlatThirteenth && DEGREES[5],
  ];
}

function createPalette(harmony, key, added, optional, strong) {
  const { bass, has } = harmony;
  const yielding = yieldingTones(harmony, added).filter((tone) => tone !== bass);
  const tones = [...harmony.tones.filter((tone) => !yielding.includes(tone)), ...added];
  const altered = [...harmony.stack, ...added].filter(
    (tone) => isAltered(tone) && !isSpareNinth(harmony, tone)
  );
  const kept = (...choices) => choices.find((tone) => tones.includes(tone));
  return {
    key,
    harmony,
    tones,
    added,
    optional,
    strong,
    alterations: tones.filter(({ interval }) => altered.some((tone) => tone.interval === interval)),
    bass,
    third: harmony.third && kept(harmony.third, DEGREES[11], DEGREES[4]),
    fifth: kept(harmony.fifth),
    sixth: kept(DEGREES[6]),
    seventh: kept(harmony.seventh, DEGREES.b7),
    has,
  };
}

/** The Palette of a harmony in a Context, under a colour. */
export function paletteOf(harmony, context, colour) {
  return byContext(`${harmony.key} ${colour} ${context.key}`, () => {
    const { wanted, optional, strong } = tensionsFor(harmony, context, colour);
    const written = harmony.tones.filter((tone) => tone !== DEGREES.R && tone !== DEGREES[5]);
    const added = wanted.slice(0, Math.max(0, FULL_CHORD - written.length));
    const spare = [...wanted.slice(added.length), ...optional];
    const strongOnly = strong.filter((tone) => !wanted.includes(tone) && !spare.includes(tone));
    const lists = [added, spare, strongOnly];
    const key = `${harmony.key} ${lists.map((list) => list.map((tone) => tone.id)).join(' ')}`;
    return byTones(key, () => createPalette(harmony, key, ...lists));
  });
}

/**
 * Whether a tone must make way for a melody note's: it lies a semitone under it, or is another
 * form of the same degree. The root never does, and neither does one written tone for another.
 */
export function givesWay(tone, melody, { harmony }) {
  const isWritten = (each) => harmony.sounding.includes(each);
  if (tone.interval === 0 || tone.interval === melody.interval) return false;
  if (isWritten(tone) && isWritten(melody)) return false;
  const rise = (melody.interval - tone.interval + 12) % 12;
  const isRival = tone.letters === melody.letters || tone === DEGREES.b13 || tone === DEGREES['#5'];
  return rise === 1 || (rise === 11 && isRival);
}
