import { triadWith } from './chordSpec.js';
import { DEGREES, degrees, isTension } from './degrees.js';
import { bassOf, harmonyOf } from './harmony.js';
import { rootName, shortName } from './spelling.js';
import { addedTones } from './stack.js';

const ALTERED_NINTHS = degrees('b9 #9');

const labels = (tones, prefix = '') => tones.map((tone) => prefix + tone.label);
const join = (stem, rest) => (rest.length ? `${stem}(${rest.join(',')})` : stem);

const alteredFifth = ({ fifth }) => (fifth && fifth !== DEGREES[5] ? [fifth.label] : []);
const missingFifth = ({ fifth }) => (fifth ? [] : ['no5']);
const suspension = ({ third }) =>
  third === DEGREES[2] || third === DEGREES[4] ? `sus${third.id}` : '';

function withoutSeventh(harmony) {
  const { stack, third, fifth, sixth, has } = harmony;
  const sixNine = sixth && has(9);
  const tensions = stack.filter((tone) => isTension(tone) && !(sixNine && tone === DEGREES[9]));
  const adds = labels([...addedTones(harmony), ...tensions], 'add');
  const alteredTriad = !sixth && fifth !== DEGREES[5] && triadWith(third, fifth);
  if (alteredTriad) return join(alteredTriad, adds);

  const number = sixNine ? '6/9' : sixth ? '6' : third ? '' : '5';
  const stem = (has('b3') ? 'm' : '') + number + suspension(harmony);
  const missingThird = sixth && !third ? ['no3'] : [];
  const rest = [...alteredFifth(harmony), ...adds, ...missingThird, ...missingFifth(harmony)];
  return stem === '' && adds.length === 1 && rest.length === 1 ? adds[0] : join(stem, rest);
}

/** The number in a seventh chord's symbol, which stands for itself and a natural ninth. */
function sizeOf({ has }) {
  if (has('bb7')) return '7';
  const anyNinth = has(9) || has('b9') || has('#9');
  if (anyNinth && has(13)) return '13';
  if (anyNinth && has(11)) return '11';
  return has(9) ? '9' : '7';
}

/** What follows a seventh chord's name in brackets, given the tensions that the name `covers`. */
function remainder(harmony, covers) {
  const { stack, third, sixth } = harmony;
  return [
    ...labels(stack.filter((tone) => isTension(tone) && !covers.includes(tone))),
    ...labels([...addedTones(harmony), ...(sixth ? [sixth] : [])], 'add'),
    ...(third ? [] : ['no3']),
    ...missingFifth(harmony),
  ];
}

function withSeventh(harmony) {
  const { has } = harmony;
  const size = sizeOf(harmony);
  const uncovered = remainder(harmony, size === '7' ? [] : [DEGREES[9], DEGREES[size]]);
  const rest = [...alteredFifth(harmony), ...uncovered];

  if (has('bb7')) return join('dim7', has('b5') ? uncovered : rest);
  if (!has('b3')) return join((has(7) ? 'maj' : '') + size + suspension(harmony), rest);
  if (has(7)) return join('m', [`maj${size}`, ...rest]);
  return has('b5') ? join(`m${size}♭5`, uncovered) : join(`m${size}`, rest);
}

function typeName(harmony) {
  if (harmony.isAlt) return join('7alt', remainder(harmony, ALTERED_NINTHS));
  return harmony.seventh ? withSeventh(harmony) : withoutSeventh(harmony);
}

/** The symbol of a chord's resolved tones: 'C7(♯9)', 'A♭m/C♭'. A rest, which is null, is 'N.C.' */
export function chordSymbol(chord) {
  if (chord === null) return 'N.C.';
  const harmony = harmonyOf(chord);
  const slash = harmony.inversion === 0 ? '' : `/${shortName(chord, bassOf(chord))}`;
  return rootName(chord) + typeName(harmony) + slash;
}
