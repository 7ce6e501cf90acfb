import { PIANO_CEILING } from './mixer.js';
import { createPiano, plainTone } from './piano.js';

// Most chords of up to six notes stay under the piano's ceiling, and are not turned down.
const PIANO_GAIN = 0.5;
const CLICK_GAIN = 0.6;
// The accent's peak at that gain. The piano has the rest of full scale.
const CLICK_CEILING = 0.301;

/** How many taps of each kind ring together. */
export const POLYPHONY = { chord: 1, key: 10 };

/** The highest peak allowed to a mix of piano and metronome at these volumes. */
export const ceilingFor = (piano, metronome) => PIANO_CEILING * piano + CLICK_CEILING * metronome;

/** Turns notes and clicks into the mixer's voices. `samples` holds PCM by MIDI note or by name. */
export function createInstruments(samples) {
  const pianoTone = createPiano(samples);

  return {
    /** `notes` are `{ note, startFrame, endFrame }`; with only `note`, it rings out from frame 0. */
    piano: (notes, volume = 1) =>
      notes.map(({ note, startFrame = 0, endFrame = Infinity }) => ({
        tone: pianoTone(note),
        startFrame,
        endFrame,
        gain: PIANO_GAIN * volume,
      })),

    metronome: (clicks, volume = 1) =>
      clicks.map(({ startFrame, isAccent }) => ({
        tone: plainTone(isAccent ? samples.accent : samples.click),
        startFrame,
        endFrame: Infinity,
        gain: CLICK_GAIN * volume,
      })),
  };
}
