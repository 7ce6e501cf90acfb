import { DEGREES, mostImportant } from '../../theory/degrees.js';
import { FINGERS } from '../hands.js';
import { addable, closeFrom, colourTones, guideTones, isDominant, stackParts } from './parts.js';

const VOICES = 4;

/** What fills the voices that the symbol leaves free, most wanted first. */
function fillers(harmony) {
  const { has, fifth } = harmony;
  // A natural ninth over m7♭5 or 7♭13 is the major third or sixth of the minor key they lead to.
  if (has('b3') && has('b5') && has('b7')) return addable(harmony, ['11', '9']);
  const ninth = addable(harmony, [has('b13') && isDominant(harmony) ? 'b9' : '9']);
  const plain = isDominant(harmony) && fifth === DEGREES[5] && !has('b9') && !has('#9');
  return [...ninth, ...addable(harmony, plain ? ['13'] : []), fifth];
}

function shapesOf(harmony) {
  const guides = guideTones(harmony);
  if (!guides) return [];
  const voices = mostImportant([...guides, ...colourTones(harmony)], FINGERS);
  for (const tone of fillers(harmony)) {
    const isNew = voices.every((voice) => voice.interval !== tone.interval);
    if (voices.length < VOICES && isNew) voices.push(tone);
  }
  return guides.flatMap((lowest, index) =>
    stackParts([0], closeFrom(harmony, lowest, voices), 3, { form: index === 0 ? 'A' : 'B' })
  );
}

export const ROOTLESS = { shapesOf, bass: [36, 50], rightFrom: 50, top: [58, 74], idealTop: 65 };
