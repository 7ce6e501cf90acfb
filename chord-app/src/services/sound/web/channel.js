import { SAMPLE_RATE, toFrames } from '../mix/wav';

// The audio thread renders in bursts, and may take one more before it sees a new source.
const START_MARGIN_SEC = 0.012;
const FADE_SEC = 0.03;
// Over before any sound that is started after it.
const GLIDE_SEC = 0.008;

/** The first frame at which a ready source is sure to start on time. */
export const soonestFrame = (context) => toFrames(context.currentTime + START_MARGIN_SEC);

/** Moves a gain node by the clock. `setTargetAtTime` would wait for sound, and let its start through. */
export function glide({ gain, context }, from, to) {
  gain.setValueAtTime(from, context.currentTime);
  gain.linearRampToValueAtTime(to, context.currentTime + GLIDE_SEC);
}

/** Plays PCM into a fader at frames of the audio clock, and can fade all of it out. */
export function createChannel(fader, firstVolume = 1) {
  const { context } = fader;
  const level = context.createGain();
  let volume = firstVolume;
  level.gain.value = volume;
  level.connect(fader);
  const startFrames = new Map();
  let isClosed = false;

  function freeIfDone() {
    if (isClosed && startFrames.size === 0) level.disconnect();
  }

  function forget(source) {
    source.disconnect();
    startFrames.delete(source);
    freeIfDone();
  }

  function makeSource(pcm) {
    const buffer = context.createBuffer(1, pcm.length, SAMPLE_RATE);
    const samples = buffer.getChannelData(0);
    for (let frame = 0; frame < pcm.length; frame++) samples[frame] = pcm[frame] / 32768;
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(level);
    source.onended = () => forget(source);
    return source;
  }

  // What comes late loses its beginning and keeps its place, so the beat stays true.
  function start(source, startFrame) {
    const lateFrames = Math.max(0, toFrames(context.currentTime) - startFrame);
    source.start((startFrame + lateFrames) / SAMPLE_RATE, lateFrames / SAMPLE_RATE);
    startFrames.set(source, startFrame);
  }

  function cancelFrom(frame) {
    startFrames.forEach((startFrame, source) => {
      if (startFrame < frame) return;
      source.stop();
      forget(source);
    });
  }

  return {
    /** Does the slow copying now, and answers with a function that starts it at a frame. */
    cue(pcm) {
      const source = makeSource(pcm);
      return (startFrame) => start(source, startFrame);
    },

    cancelFrom,

    lowerTo(lower) {
      if (lower >= volume) return;
      glide(level, volume, lower);
      volume = lower;
    },

    /** Ends the channel. */
    fadeOut() {
      const fromSec = soonestFrame(context) / SAMPLE_RATE;
      level.gain.setValueAtTime(volume, fromSec);
      level.gain.linearRampToValueAtTime(0, fromSec + FADE_SEC);
      cancelFrom(toFrames(fromSec));
      startFrames.forEach((_, source) => source.stop(fromSec + FADE_SEC));
      isClosed = true;
      freeIfDone();
    },
  };
}
