import { DURATION_BEATS, SWING_PERCENT, TEMPO_BPM } from '../limits.js';
import { STYLES } from './styles.js';

const isWhole = (value, low, high) => Number.isInteger(value) && value >= low && value <= high;

export function demand(holds, field, expected, value) {
  if (!holds) throw new RangeError(`${field} must be ${expected}, not ${JSON.stringify(value)}`);
}

function demandWithin({ min, max, step }, field, value) {
  const fits = typeof value === 'number' && isWhole(value / step, min / step, max / step);
  demand(fits, field, `${min} to ${max} in steps of ${step}`, value);
}

/** Checks the fields of a Progression and its steps that decide when notes sound. */
export function checkRhythm(progression, steps) {
  demand(progression && typeof progression === 'object', 'progression', 'a record', progression);
  const { tempo, style, swing } = progression;
  demandWithin(TEMPO_BPM, 'tempo', tempo);
  demand(STYLES.includes(style), 'style', `one of ${STYLES.join(', ')}`, style);
  demandWithin(SWING_PERCENT, 'swing', swing);
  demand(Array.isArray(steps), 'steps', 'an array', steps);
  steps.forEach((step, index) =>
    demandWithin(DURATION_BEATS, `steps[${index}].durationBeats`, step?.durationBeats)
  );
}

export function checkVoicing(notes, field) {
  const ascends = (note, index) => isWhole(note, index === 0 ? 0 : notes[index - 1] + 1, 127);
  const fits = Array.isArray(notes) && notes.every(ascends);
  demand(fits, field, 'ascending MIDI notes', notes);
}
