import { AppState } from 'react-native';

import { createTransport } from './transport';

// Long enough to sit out a run of taps on the Builder, and the last chord's fade.
const PREPARE_DELAY_MS = 120;

/**
 * All that the platforms share. `openOutput` resolves, once the samples are in, to the rest:
 * `{ setVolumes, prepareChord, playChord, playKey, dampKey, silence, openTrack }`.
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
  let cancelPrepare;

  function report(available) {
    if (available === isAvailable) return;
    isAvailable = available;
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
    const ended = playback;
    playback = null;
    waiting.delete('song');
    try {
      ended?.transport?.stop();
    } finally {
      ended?.onEnd?.();
    }
  }

  function stop() {
    waiting.clear();
    cancelPrepare?.();
    try {
      output?.silence();
    } finally {
      endPlayback();
    }
  }

  function beginPlayback() {
    const { song, fromStepId, onPosition } = playback;
    output.silence();
    playback.transport = createTransport({
      song,
      fromStepId,
      track: output.openTrack({ onInterrupt: endPlayback }),
      clock,
      onPosition: (position) => onPosition?.(position),
      onFinish: endPlayback,
    });
    playback.transport.start();
  }

  function prepareChord(notes) {
    cancelPrepare?.();
    cancelPrepare = clock.after(PREPARE_DELAY_MS, () =>
      whenOpen('prepare', () => output.prepareChord(notes))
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
      playback?.transport?.remix();
    },

    /** A hint that this chord may be played soon. */
    prepareChord,

    playChord(notes) {
      waiting.delete('prepare');
      prepareChord(notes);
      whenOpen('chord', () => output.playChord(notes));
    },

    playKey: (note) => whenOpen(`key ${note}`, () => output.playKey(note)),

    /** Takes back a key that turned out to be the start of a swipe. */
    dampKey(note) {
      waiting.delete(`key ${note}`);
      output?.dampKey(note);
    },

    /** Plays `{ progression, steps, voicings }`. A song already playing ends first. */
    play(song, { fromStepId, onPosition, onEnd } = {}) {
      endPlayback();
      playback = { song, fromStepId, onPosition, onEnd };
      if (song.steps.length === 0) endPlayback();
      else whenOpen('song', beginPlayback);
    },

    /** Goes on with an edited song from the next step. */
    update(song) {
      if (!playback) return;
      playback.song = song;
      if (song.steps.length === 0) endPlayback();
      else playback.transport?.update(song);
    },

    stop,
  };

  return Object.fromEntries(Object.entries(methods).map(([name, action]) => [name, guard(action)]));
}
