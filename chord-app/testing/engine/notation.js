import { parseChart, parseChord } from '../../src/engine/index.js';

/** chord('C7', { spread: 'open' }) */
export const chord = (symbol, changes) => ({ ...parseChord(symbol), ...changes });

/** The steps of a typed chart; `changes` maps a step's index to more of its fields. */
export const steps = (chart, changes = {}) =>
  parseChart(chart).steps.map((step, index) => ({
    ...step,
    voicingNotes: null,
    ...changes[index],
  }));

/** '60 64 67 / 59 62 67' */
export const written = (voicings) => voicings.map((notes) => notes.join(' ')).join(' / ');
