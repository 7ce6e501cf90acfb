export { MAX_CHART_LENGTH, parseChart } from './chart/readChart.js';
export {
  ALTERATIONS,
  blockedTones,
  DEFAULT_CHORD,
  EXTENSIONS,
  hasConflict,
  MAX_INVERSION,
  QUALITIES,
  SPELLINGS,
  SPREADS,
  TRIADS,
} from './chordSpec.js';
export { chordForNotes } from './chordForNotes.js';
export { withSigns } from './degrees.js';
export { plainTriad } from './editChord.js';
export { bassOf, inversionCount, isChord } from './harmony.js';
export { tonicOf } from './keys.js';
export { nameChord } from './nameChord.js';
export { isBlackKey, keyName, noteDegrees, noteNames, pitchName, shortName } from './spelling.js';
export { NOTATIONS } from './symbol/notations.js';
export { parseChord } from './symbol/readSymbol.js';
export { symbolProblem } from './symbol/symbolProblem.js';
export { chordSymbol } from './symbols.js';
export { transposeSteps } from './transpose.js';
