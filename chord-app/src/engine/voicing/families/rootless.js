import { DEGREES, mostImportant } from '../../theory/degrees.js';
import { FINGERS } from '../hands.js';
import { addable, closeFrom, colourTones, guideTones, isDominant, stackParts } from './parts.js';

const VOICES = 4;

const isHalfDiminished = ({ has }) => has('b3') && has('b5') && has('b7');

/** What fills the voices that the symbol leaves free, most wanted first. */
function fillers(harmony, form) {
  const { has, fifth } = harmony;
  // m7♭5 and 7♭13 lead to a minor key, which has no natural ninth of theirs. The B form of m7♭5
  // takes it all the same, and ranks lower for it, because its eleventh would put a semitone on top.
  if (isHalfDiminished(harmony) && form === 'A') return addable(harmony, ['11', '9']);
  const ninth = addable(harmony, [has('b13') && isDominant(harmony) ? 'b9' : '9']);
  const plain = isDominant(harmony) && fifth === DEGREES[5] && !has('b9') && !has('#9');
  return [...ninth, ...addable(harmony, plain ? ['13'] : []), fifth];
}

function voicesOf(harmony, form) {
  const voices = mostImportant([...guideTones(harmony), ...colourTones(harmony)], FINGERS);
  for (const tone of fillers(harmony, form)) {
    const isNew = voices.every((voice) => voice.interval !== tone.interval);
    if (voices.length < VOICES && isNew) voices.push(tone);
  }
  return voices;
}

/** Form A has the third at the bottom, and form B the seventh. */
function shapesOf(harmony) {
  return (guideTones(harmony) ?? []).flatMap((lowest, index) => {
    const form = 'AB'[index];
    const penalty = isHalfDiminished(harmony) && form === 'B' ? 12 : 0;
    return stackParts([0], closeFrom(harmony, lowest, voicesOf(harmony, form)), 3, {
      form,
      penalty,
    });
  });
}

export const ROOTLESS = { shapesOf, bass: [36, 50], rightFrom: 50, top: [58, 74], idealTop: 65 };
