import { toFrames } from '../mix/wav';
import { MIN_CLIP_FRAMES, writeClip } from './files';

const AHEAD_SEC = { needed: 2, wanted: 8 };
// A player reads into the next file before it is due, and removing that file then breaks the sound.
const READ_AHEAD_SEC = 0.35;

// Counted from the song's start, so that rounding never adds up.
const framesBetween = (fromSec, toSec) => toFrames(toSec) - toFrames(fromSec);

/**
 * The transport's track on a phone. Each passage is one file on the `queue`, except that short ones
 * are joined into a part of a second. A part that is about to sound can no longer be changed.
 */
export function openTrack(queue, mixPassage) {
  // `{ startSec, endSec, pcm }` for the passages that are in no part yet.
  let waiting = [];
  // `{ passages, startSec, endSec }` for the parts on the queue that can still be taken back.
  const open = [];
  let settledSec = 0;

  const isShort = (passages) =>
    framesBetween(passages[0].startSec, passages.at(-1).endSec) < MIN_CLIP_FRAMES;

  function settle() {
    while (open[0]?.startSec <= queue.heardSec() + READ_AHEAD_SEC) settledSec = open.shift().endSec;
    return settledSec;
  }

  function queuePart(passages) {
    const [{ startSec }, { endSec }] = [passages[0], passages.at(-1)];
    const pieces = passages.map(({ pcm, startSec: sec }) => ({
      pcm,
      startFrame: framesBetween(startSec, sec),
    }));
    queue.add({ file: writeClip(pieces, framesBetween(startSec, endSec)), startSec, endSec });
    open.push({ passages, startSec, endSec });
  }

  function takeBack() {
    queue.removeLast();
    waiting = [...open.pop().passages, ...waiting];
  }

  return {
    heardSec: queue.heardSec,
    settledSec: settle,
    aheadSec: () => AHEAD_SEC,

    feed(passages, isComplete) {
      settle();
      // What was the song's end has been padded with silence.
      if (passages.length > 0 && open.length > 0 && isShort(open.at(-1).passages)) takeBack();
      for (const passage of passages) {
        waiting.push({
          startSec: passage.startSec,
          endSec: passage.endSec,
          pcm: mixPassage(passage),
        });
        if (!isShort(waiting)) queuePart(waiting.splice(0));
      }
      if (isComplete && waiting.length > 0) queuePart(waiting.splice(0));
    },

    cutAt(sec) {
      while (open.at(-1)?.endSec > sec) takeBack();
      waiting = waiting.filter(({ startSec }) => startSec < sec);
    },

    stop: queue.close,
  };
}
