import { STYLES } from './styles.js';

const isWhole = (value, low, high) => Number.isInteger(value) && value >= low && value <= high;

export function demand(holds, field, expected, value) {
  if (!holds) throw new RangeError(`${field} must be ${expected}, not ${JSON.stringify(value)}`);
}

/** Checks the fields of a Progression and its steps that decide when notes sound. */
export function checkRhythm(progression, steps) {
  demand(progression && typeof progression === 'object', 'progression', 'a record', progression);
  const { tempo, style, swing } = progression;
  demand(isWhole(tempo, 40, 240), 'tempo', 'a whole number from 40 to 240', tempo);
  demand(STYLES.includes(style), 'style', `one of ${STYLES.join(', ')}`, style);
  demand(isWhole(swing, 0, 75), 'swing', 'a whole number from 0 to 75', swing);
  demand(Array.isArray(steps), 'steps', 'an array', steps);
  steps.forEach((step, index) => {
    const beats = step?.durationBeats;
    const fits = typeof beats === 'number' && isWhole(beats * 2, 1, 32);
    demand(fits, `steps[${index}].durationBeats`, '0.5 to 16 in halves', beats);
  });
}

export function checkVoicing(notes, field) {
  const ascends = (note, index) => isWhole(note, index === 0 ? 0 : notes[index - 1] + 1, 127);
  const fits = Array.isArray(notes) && notes.every(ascends);
  demand(fits, field, 'ascending MIDI notes', notes);
}
