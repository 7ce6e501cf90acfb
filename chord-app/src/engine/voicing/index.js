export { COLOURS } from './colour/tensions.js';
export { editChord, shiftOctave } from './edit.js';
export { FAMILIES } from './families/index.js';
export { DEFAULT_REACH, REACHES } from './hands.js';
export { describeSteps, leadVoices } from './leading.js';
export { exploreVoicings, familiesFor, homeVoicing, listVoicings } from './lists.js';
export { HIGHEST_NOTE, LOWEST_NOTE } from '../theory/degrees.js';
export { MELODY_RANGE } from './melody.js';
export { movement } from './movement.js';
export {
  colourOf,
  DEFAULT_VOICING,
  inFamily,
  leadingOptions,
  LEADINGS,
  presetOf,
  PRESETS,
  VOICING_CHOICES,
} from './options.js';
