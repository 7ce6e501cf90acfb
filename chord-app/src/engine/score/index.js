export { barPlaces, rebarredLengths } from './bars.js';
export { canSwing, noteEvents, stepEvents } from './events.js';
export { midiFileName } from './fileName.js';
export { midiFile } from './midi.js';
export { STYLES, barBeats } from './styles.js';
export { TICKS_PER_BEAT, stepSpans } from './timing.js';
