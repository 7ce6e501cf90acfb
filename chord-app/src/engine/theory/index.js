export {
  ALTERATIONS,
  blockedTones,
  DEFAULT_CHORD,
  EXTENSIONS,
  MAX_INVERSION,
  QUALITIES,
  SPELLINGS,
  SPREADS,
} from './chordSpec.js';
export { withSigns } from './degrees.js';
export { bassOf, inversionCount, isChord } from './harmony.js';
export { NOTATIONS } from './notations.js';
export { MAX_CHART_LENGTH, parseChart } from './readChart.js';
export { parseChord } from './readSymbol.js';
export { isBlackKey, keyName, noteDegrees, noteNames, pitchName, shortName } from './spelling.js';
export { chordSymbol } from './symbols.js';
export { plainTriad } from './editChord.js';
