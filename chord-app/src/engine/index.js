export {
  ALTERATIONS,
  blockedTones,
  DEFAULT_CHORD,
  EXTENSIONS,
  MAX_INVERSION,
  QUALITIES,
  SPELLINGS,
  SPREADS,
} from './theory/chordSpec.js';
export { withSigns } from './theory/degrees.js';
export { bassOf, inversionCount, isChord } from './theory/harmony.js';
export { MAX_CHART_LENGTH, parseChart } from './theory/readChart.js';
export { parseChord } from './theory/readSymbol.js';
export {
  isBlackKey,
  keyName,
  noteDegrees,
  noteNames,
  pitchName,
  shortName,
} from './theory/spelling.js';
export { chordSymbol } from './theory/symbols.js';
export { topNoteChoices } from './voicing/melody.js';
export { editChord, plainTriad, shiftOctave } from './voicing/edit.js';
export { DEFAULT_REACH, REACHES } from './voicing/hands.js';
export { describeSteps, leadingOptions, leadVoices } from './voicing/leading.js';
export { exploreVoicings, familiesFor, homeVoicing, listVoicings } from './voicing/lists.js';
export { HIGHEST_NOTE, LOWEST_NOTE } from './voicing/measures.js';
export { movement } from './voicing/movement.js';
export { DEFAULT_VOICING, FAMILIES, LEADINGS } from './voicing/options.js';
export * from './score/index.js';
