import { AppState } from 'react-native';

import { createKeyLevels } from './keyLevels';
import { createPlayback } from './playback';

// Long enough to sit out a run of taps on the Builder, and the last chord's fade.
const PREPARE_DELAY_MS = 120;

/**
 * All that the platforms share. `openOutput` resolves, once the samples are in, to the rest:
 * `{ setVolumes, prepare, playChord, playKey, dampKey, silence, openTrack }`.
 */
export function createSoundService({ openOutput, clock: bareClock }) {
  let onAvailability;
  let isAvailable = true;
  let volumes = { piano: 1, metronome: 1 };
  let output = null;
  let isOpening = false;
  // The latest request of each kind that came before the output was open.
  const waiting = new Map();
  let playback = null;
  const likely = { chord: null, litKeys: [], rows: [] };
  let cancelPrepare;
  const levelOfKey = createKeyLevels(bareClock);

  function report(available) {
    if (available === isAvailable) return;
    isAvailable = available;
    prepareSoon();
    onAvailability?.(available);
  }

  function fail(error) {
    if (isAvailable) console.warn('Sound unavailable', error);
    report(false);
    try {
      stop();
    } catch {
      // Whatever broke the sound may refuse to be stopped too, and that has just been reported.
    }
  }

  const guard =
    (action) =>
    (...args) => {
      try {
        action(...args);
      } catch (error) {
        fail(error);
      }
    };

  const clock = { ...bareClock, after: (ms, action) => bareClock.after(ms, guard(action)) };

  async function open() {
    isOpening = true;
    try {
      output = await openOutput({ clock, guard, onSound: () => report(true), onFailure: fail });
      output.setVolumes(volumes);
      waiting.forEach((action) => action());
      waiting.clear();
      prepareSoon();
    } catch (error) {
      fail(error);
    }
    isOpening = false;
  }

  function whenOpen(kind, action) {
    if (output) return action();
    waiting.set(kind, action);
    if (!isOpening) open();
  }

  function endPlayback() {
    if (!playback) return;
    const ended = playback;
    playback = null;
    waiting.delete('song');
    prepareSoon();
    ended.end();
  }

  function stop() {
    waiting.clear();
    try {
      output?.silence();
    } finally {
      endPlayback();
    }
  }

  function beginPlayback() {
    output.silence();
    const track = output.openTrack({ onInterrupt: endPlayback });
    playback.begin({ track, clock, onFinish: endPlayback });
  }

  // Nothing is made ahead while a song needs the time, or while it would only fail again.
  function prepareSoon(hints) {
    Object.assign(likely, hints);
    cancelPrepare?.();
    cancelPrepare = clock.after(PREPARE_DELAY_MS, () =>
      output?.prepare(isAvailable && !playback ? { ...likely } : null)
    );
  }

  const methods = {
    /** Loads the samples in the background. `onAvailability(boolean)` is told of each change. */
    start(options) {
      ({ onAvailability } = options);
      if (!isAvailable) onAvailability(false);
      AppState.addEventListener('change', (state) => state === 'background' && guard(stop)());
      whenOpen('start', () => {});
    },

    setVolumes(levels) {
      volumes = { ...volumes, ...levels };
      output?.setVolumes(volumes);
      playback?.remix();
    },

    /** Hints of what may be tapped soon: the current chord, its keys, and the chords of a list. */
    prepareChord: (chord) => prepareSoon({ chord }),
    prepareKeys: (litKeys) => prepareSoon({ litKeys }),
    prepareChords: (rows) => prepareSoon({ rows }),

    playChord(notes) {
      whenOpen('chord', () => output.playChord(notes));
      prepareSoon({ chord: notes });
    },

    playKey(note) {
      whenOpen(`key ${note}`, () => output.playKey(note, levelOfKey(note)));
      prepareSoon();
    },

    /** Takes back a key that turned out to be the start of a swipe. */
    dampKey(note) {
      waiting.delete(`key ${note}`);
      output?.dampKey(note);
    },

    /** Plays `{ progression, steps, voicings }`. A song already playing ends first. */
    play(song, options = {}) {
      endPlayback();
      playback = createPlayback(song, options);
      prepareSoon();
      if (song.steps.length === 0) endPlayback();
      else whenOpen('song', beginPlayback);
    },

    /** Goes on with an edited song from the next step. */
    update(song) {
      if (song.steps.length === 0) endPlayback();
      else playback?.update(song);
    },

    stop,
  };

  return Object.fromEntries(Object.entries(methods).map(([name, action]) => [name, guard(action)]));
}
