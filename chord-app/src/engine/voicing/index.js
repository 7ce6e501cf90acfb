export { topNoteChoices } from './melody.js';
export { editChord, shiftOctave } from './edit.js';
export { DEFAULT_REACH, REACHES } from './hands.js';
export { describeSteps, leadingOptions, leadVoices } from './leading.js';
export { exploreVoicings, familiesFor, homeVoicing, listVoicings } from './lists.js';
export { HIGHEST_NOTE, LOWEST_NOTE } from './measures.js';
export { movement } from './movement.js';
export { DEFAULT_VOICING, FAMILIES, LEADINGS, PRESETS, VOICING_CHOICES } from './options.js';
