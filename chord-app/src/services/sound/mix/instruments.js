import { createPiano, plainTone } from './piano.js';

// Eight notes struck together peak near 1.5 times full scale.
const PIANO_GAIN = 0.6;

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
        gain: volume,
      })),
  };
}
