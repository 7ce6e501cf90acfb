import { mix } from '../mix/mixer';
import { SAMPLE_RATE, toFrames } from '../mix/wav';
import { createChannel } from './channel';

const AHEAD_SEC = { needed: 0.5, wanted: 3 };
// Time to mix an edited step before it is due.
const REMIX_SEC = 0.05;
// Time to mix the first passage's clicks once its notes are ready.
const LEAD_IN_SEC = 0.025;

/** The transport's track on the web: each passage is a buffer, started at its own frame. */
export function openTrack({ context, faders, instruments }) {
  const piano = createChannel(faders.piano);
  const metronome = createChannel(faders.metronome);
  let zeroFrame = null;

  const clockSec = () => (zeroFrame === null ? 0 : context.currentTime - zeroFrame / SAMPLE_RATE);

  function schedule({ startSec, notes, clicks }) {
    const pcm = mix(instruments.piano(notes));
    zeroFrame ??= toFrames(context.currentTime + LEAD_IN_SEC);
    const startFrame = zeroFrame + toFrames(startSec);
    if (notes.length > 0) piano.playAt(pcm, startFrame);
    for (const click of clicks) {
      const voices = instruments.metronome([{ ...click, startFrame: 0 }]);
      metronome.playAt(mix(voices), startFrame + click.startFrame);
    }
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
