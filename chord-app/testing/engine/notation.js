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

/** Steps with their melody notes: withMelody('Dm7@72 G7') puts C5 on top of the first. */
export const withMelody = (text) =>
  text.split(' ').map((word) => {
    const [symbol, topNote] = word.split('@');
    return { chord: parseChord(symbol), topNote: topNote ? Number(topNote) : null };
  });

/** A Voicing by its hands: '48 55 | 64 71'. */
export const byHands = ({ hands }) => `${hands.left.join(' ')} | ${hands.right.join(' ')}`.trim();
