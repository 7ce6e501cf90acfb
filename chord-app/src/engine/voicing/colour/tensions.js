import { DEGREES, degrees, MAJOR_SCALE, pitchClass } from '../../theory/degrees.js';
import { FOURTH, isDominant } from './context.js';

/**
 * What may be added to a chord, each list with the best first.
 *
 * @typedef {object} Tensions
 * @property {object[]} wanted Added wherever there is a voice to spare.
 * @property {object[]} optional For shapes that need them, such as a stack of fourths.
 * @property {object[]} strong They change the chord's colour, so they rank last.
 */

export const COLOURS = ['plain', 'rich', 'altered'];

const SEMITONE_DOWN = 11;

// The written tones that rule out adding each tone.
const CONTRADICTED_BY = {
  6: ['#5', 'b13'],
  b7: [],
  b9: ['9', '2', '#9'],
  9: ['b9', '#9'],
  '#9': ['9', '2', '4', '11', 'b9'],
  11: ['#11', '3'],
  '#11': ['11', '4'],
  b13: ['13', '6'],
  13: ['b13', '#5'],
};

function forDominant({ has, third }, { next, nextRoot, toMinorTonic }, colour, fits) {
  const alters = colour === 'altered' && third === DEGREES[3];
  if (nextRoot === SEMITONE_DOWN) return { wanted: alters ? '#11 9 13' : '9 13 #11' };
  if (toMinorTonic) return { wanted: 'b9 b13', optional: '#9' };
  if (alters) return { wanted: '#9 b13', optional: 'b9 #11' };
  const toMinor = nextRoot === FOURTH && next.third === DEGREES.b3;
  const ninth = fits('9') && !has('b13') ? '9' : fits('b9') || has('b13') ? 'b9' : '';
  const natural = fits('13') && !toMinor && !has('#9');
  const thirteenth = natural ? '13' : fits('b13') ? 'b13' : '';
  return {
    wanted: `${ninth} ${thirteenth}`,
    optional: has('#9') && fits('13') ? '13' : '',
    // With nothing after it, a dominant could go anywhere.
    strong: next ? '' : '#11 b9 #9 b13',
  };
}

function forOthers({ third, fifth, sixth, seventh, inversion }, context, fits) {
  const inKey = (ids) => ids.split(' ').filter(fits).join(' ');
  const isMinor = third === DEGREES.b3;
  if (isMinor && fifth === DEGREES.b5) {
    return { optional: inKey(seventh === DEGREES.bb7 ? '9 11 b13' : '11'), strong: inKey('b13') };
  }
  const ninth = inKey('9');
  if (sixth || seventh) {
    return isMinor
      ? { wanted: ninth, optional: '11', strong: inKey('13') }
      : { wanted: ninth, optional: inKey('13'), strong: context.next ? inKey('#11') : '#11' };
  }
  const isTriad = (isMinor || third === DEGREES[3]) && fifth === DEGREES[5] && inversion === 0;
  if (!isTriad || !context.amongSevenths) return { wanted: ninth };
  const fourthTone = isMinor ? (context.isMinorTonic ? '6' : inKey('b7')) : inKey('6');
  return { wanted: `${fourthTone} ${ninth}`, optional: isMinor ? '11' : '' };
}

/** Whether a tone belongs to the local key, or to the chord that a dominant leads to. */
function fitTest(harmony, { degree, next, nextRoot }) {
  const { third, has } = harmony;
  const isInKey = ({ interval }) => MAJOR_SCALE.includes(pitchClass(degree + interval));
  // A raised third that leads on a fifth is the key's own business, and so is a passing dim7.
  const leadsOn = isDominant(harmony) || (third === DEGREES[3] && nextRoot === FOURTH);
  const isBorrowed = !has('bb7') && !(isInKey(DEGREES.R) && (leadsOn || isInKey(third)));
  // A borrowed chord, or one with no key, takes the tensions of its own scale.
  const isInOwnScale = ({ id, interval }) =>
    MAJOR_SCALE.includes(interval) || id === 'b7' || (id === 'b13' && has('b5') && has('b3'));
  const isAtHome = degree === null || isBorrowed ? isInOwnScale : isInKey;
  const approached = next && isDominant(harmony) ? next.tones : [];
  return (id) =>
    isAtHome(DEGREES[id]) ||
    approached.some((tone) => pitchClass(nextRoot + tone.interval) === DEGREES[id].interval);
}

/** The Tensions of a harmony in a Context. G7 before Cm wants ♭9 and ♭13. */
export function tensionsFor(harmony, context, colour) {
  if (colour === 'plain' || !harmony.third) return { wanted: [], optional: [], strong: [] };
  const { sounding, bass, has } = harmony;
  const { next, nextRoot } = context;
  const fits = fitTest(harmony, context);
  const lists = isDominant(harmony)
    ? forDominant(harmony, context, colour, fits)
    : forOthers(harmony, context, fits);

  const ruledOut = sounding.map((tone) => tone.interval);
  if (bass !== DEGREES.R) ruledOut.push(pitchClass(bass.interval + 1));
  // The major third of a minor chord to come would sound like a wrong note.
  const leadsToMinor = next?.third === DEGREES.b3 && (isDominant(harmony) || nextRoot === FOURTH);
  if (leadsToMinor) ruledOut.push(pitchClass(nextRoot + 4));
  const addable = (ids = '') =>
    degrees(ids).filter(
      (tone) => tone && !ruledOut.includes(tone.interval) && !CONTRADICTED_BY[tone.id].some(has)
    );
  return {
    wanted: addable(lists.wanted),
    optional: addable(lists.optional),
    strong: addable(lists.strong),
  };
}
