import { firstPassage, layOut, passageAfter } from './mix/passages';

const TICK_MS = 20;

const isSame = (a, b) =>
  a.stepId === b.stepId && a.endSec === b.endSec && a.soundKey === b.soundKey;

/**
 * Plays one song once or in a loop, a little ahead of the ear, on a platform's track:
 *   heardSec()       the audio clock, from 0 at the song's start
 *   settledSec()     the time before which nothing can be changed any more
 *   aheadSec()       `{ needed, wanted }`: how far past the clock it should be supplied
 *   feed(passages, isComplete)
 *                    takes the next passages; called on every tick, mostly with none
 *   cutAt(sec)       forgets the passages from that one on
 */
export function createTransport({ song, fromStepId, track, clock, onPosition, onFinish }) {
  let score = layOut(song);
  let editedSong = null;
  let needsRemix = false;
  // What the track has been given, from the sounding passage on.
  let planned = [];
  let heardSec = 0;
  let reported = null;
  let cancelTick;

  const lastPlanned = () => planned[planned.length - 1];

  // Passages that the edit leaves alone stay queued, and are not mixed again.
  function takeEdits() {
    if (editedSong) score = layOut(editedSong);
    const settledSec = track.settledSec();
    const open = planned.filter((passage, index) => index > 0 && passage.startSec >= settledSec);
    planned = planned.slice(0, planned.length - open.length);
    for (const old of open) {
      const fresh = passageAfter(lastPlanned(), score);
      if (needsRemix || !fresh || !isSame(old, fresh)) {
        track.cutAt(old.startSec);
        break;
      }
      planned.push(fresh);
    }
    editedSong = null;
    needsRemix = false;
  }

  // What is needed is mixed now; what is only wanted, one passage a tick, to keep the UI free.
  function supplyTrack() {
    const { needed, wanted } = track.aheadSec();
    const added = [];
    const isShort = () => lastPlanned().endSec - heardSec < (added.length > 0 ? needed : wanted);
    while (planned.length === 0 || isShort()) {
      const passage =
        planned.length > 0 ? passageAfter(lastPlanned(), score) : firstPassage(score, fromStepId);
      if (!passage) return track.feed(added, true);
      planned.push(passage);
      added.push(passage);
    }
    track.feed(added, false);
  }

  function followClock() {
    const index = planned.findIndex((passage) => passage.endSec > heardSec);
    if (index < 0) return onFinish();
    planned = planned.slice(index);
    const [passage] = planned;
    const mark = passage.marks.filter(({ atSec }) => atSec <= heardSec).pop();
    if (mark === reported) return;
    reported = mark;
    onPosition({ stepId: passage.stepId, beat: mark.beat, song: passage.score });
  }

  function tick() {
    cancelTick = clock.after(TICK_MS, tick);
    heardSec = Math.max(heardSec, track.heardSec());
    if (editedSong || needsRemix) takeEdits();
    supplyTrack();
    followClock();
  }

  return {
    start: tick,
    update(newSong) {
      editedSong = newSong;
    },
    /** Mixes what lies ahead again, though the song is the same. */
    remix() {
      needsRemix = true;
    },
    stop() {
      cancelTick?.();
      track.stop();
    },
  };
}
