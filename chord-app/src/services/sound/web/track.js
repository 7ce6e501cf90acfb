import { mix } from '../mix/mixer';
import { SAMPLE_RATE, toFrames } from '../mix/wav';
import { createChannel, soonestFrame } from './channel';

const AHEAD_SEC = { needed: 0.5, wanted: 3 };
// Time to mix an edited step before it is due.
const REMIX_SEC = 0.05;

/** The transport's track on the web: each passage is a buffer, started at its own frame. */
export function openTrack({ context, faders, instruments }) {
  const piano = createChannel(faders.piano);
  const metronome = createChannel(faders.metronome);
  let zeroFrame = null;

  const clockSec = () => (zeroFrame === null ? 0 : context.currentTime - zeroFrame / SAMPLE_RATE);

  function schedule({ startSec, notes, clicks }) {
    const startNotes = notes.length > 0 ? piano.cue(mix(instruments.piano(notes))) : null;
    const clickStarts = clicks.map(({ isAccent }) =>
      metronome.cue(mix(instruments.metronome([{ startFrame: 0, isAccent }])))
    );
    // The song's clock is set only now, so that the first note cannot be late.
    zeroFrame ??= soonestFrame(context);
    const startFrame = zeroFrame + toFrames(startSec);
    startNotes?.(startFrame);
    clickStarts.forEach((start, index) => start(startFrame + clicks[index].startFrame));
  }

  return {
    heardSec: () => clockSec() - (context.outputLatency ?? 0),
    settledSec: () => clockSec() + REMIX_SEC,
    aheadSec: () => AHEAD_SEC,
    feed: (passages) => passages.forEach(schedule),
    cutAt(sec) {
      [piano, metronome].forEach((channel) => channel.cancelFrom(zeroFrame + toFrames(sec)));
    },
    stop: () => [piano, metronome].forEach((channel) => channel.fadeOut()),
  };
}
