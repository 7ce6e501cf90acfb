/** The notes that have a sample: every third from C2 to C7. */
export const SAMPLED_NOTES = Array.from({ length: 21 }, (_, index) => 36 + 3 * index);

function resample(source, rate, target, fromFrame, toFrame) {
  for (let frame = fromFrame; frame < toFrame; frame++) {
    const position = frame * rate;
    const before = position | 0;
    const value = source[before];
    target[frame] = value + (source[before + 1] - value) * (position - before);
  }
}

/** A sound as the mixer reads it: `read(frameCount)` gives PCM that is good up to that frame. */
export const plainTone = (pcm) => ({ frameCount: pcm.length, read: () => pcm });

// Pitched only as far as it has been read, so that a cold note can start at once.
function pitchedTone(source, semitones) {
  const rate = 2 ** (semitones / 12);
  const pcm = new Int16Array(Math.floor((source.length - 1) / rate));
  let readyFrames = 0;
  return {
    frameCount: pcm.length,
    read(frameCount) {
      resample(source, rate, pcm, readyFrames, frameCount);
      readyFrames = Math.max(readyFrames, frameCount);
      return pcm;
    },
  };
}

/** Gives each key's tone from the nearest of `samples`, which holds PCM by MIDI note. */
export function createPiano(samples) {
  const tones = new Map();

  function makeTone(note) {
    const nearest = SAMPLED_NOTES.find((sampled) => Math.abs(sampled - note) <= 1);
    if (!nearest) throw new RangeError(`The piano has no note ${note}`);
    const pcm = samples[nearest];
    return nearest === note ? plainTone(pcm) : pitchedTone(pcm, note - nearest);
  }

  return (note) => {
    if (!tones.has(note)) tones.set(note, makeTone(note));
    return tones.get(note);
  };
}
