import { DEGREES, isTension } from './degrees.js';
import { bassOf, harmonyOf } from './harmony.js';
import { pitchName, shortName } from './spelling.js';

const TRIAD_NAMES = { 'b3 b5': 'dim', '3 #5': 'aug' };
const THIRD_NAMES = { 2: 'sus2', b3: 'm', 3: '', 4: 'sus4' };

const alteredFifth = ({ fifth }) => (fifth === DEGREES[5] ? [] : [fifth.label]);

const join = (stem, rest) => (rest.length ? `${stem}(${rest.join(',')})` : stem);

function withoutSeventh(harmony) {
  const { stack, third, fifth, sixth, has } = harmony;
  const sixNine = sixth && has(9);
  const adds = stack
    .filter((tone) => isTension(tone) && !(sixNine && tone === DEGREES[9]))
    .map((tone) => `add${tone.label}`);
  const triad = !sixth && TRIAD_NAMES[`${third?.id} ${fifth.id}`];
  if (triad) return join(triad, adds);

  const stem = (third ? THIRD_NAMES[third.id] : '5') + (sixth ? '6' : '') + (sixNine ? '/9' : '');
  const rest = [...alteredFifth(harmony), ...adds];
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

function withSeventh(harmony) {
  const { stack, third, sixth, has } = harmony;
  const size = sizeOf(harmony);
  const covered = size === '7' ? [] : ['9', size];
  const uncovered = [
    ...stack.filter((tone) => isTension(tone) && !covered.includes(tone.id)).map((t) => t.label),
    ...(sixth ? ['add6'] : []),
    ...(third ? [] : ['no3']),
  ];
  const rest = [...alteredFifth(harmony), ...uncovered];

  if (has('bb7')) return join('dim7', has('b5') ? uncovered : rest);
  if (has(7)) return has('b3') ? join('m', [`maj${size}`, ...rest]) : join(`maj${size}`, rest);
  if (has('b3')) return has('b5') ? join(`m${size}♭5`, uncovered) : join(`m${size}`, rest);
  return join(size + (third ? THIRD_NAMES[third.id] : ''), rest);
}

/** The symbol of a chord's resolved tones: 'C7(♯9)', 'A♭m/C♭'. */
export function chordSymbol(chord) {
  const harmony = harmonyOf(chord);
  return (
    pitchName(chord.root, chord.spelling) +
    (harmony.seventh ? withSeventh(harmony) : withoutSeventh(harmony)) +
    (harmony.inversion === 0 ? '' : `/${shortName(chord, bassOf(chord))}`)
  );
}
