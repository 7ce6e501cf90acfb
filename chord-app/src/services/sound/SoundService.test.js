import { parseMidi } from 'midi-file';
import { AppState } from 'react-native';

import { excerpt, loudnessDb, soundingNotes } from '../../../e2e/support/hearing';
import { fakeAssets } from '../../../testing/fakes/expoAsset';
import { fakeAudio } from '../../../testing/fakes/expoAudio';
import { fakeDisk } from '../../../testing/fakes/expoFileSystem';
import { fakeWebAudio } from '../../../testing/fakes/webAudio';
import { STYLES, midiFile, parseChord } from '../../engine';
import { createSoundService } from './createSoundService';
import { createInstruments } from './mix/instruments';
import { mix } from './mix/mixer';
import { SAMPLE_RATE, toFrames } from './mix/wav';
import { openOutput as openPhone } from './output.js';
import { openOutput as openWeb } from './output.web';
import { loadSamples } from './samples';

const CHORDS = { C: [60, 64, 67], Dm: [62, 65, 69], Em: [64, 67, 71], F: [60, 65, 69] };
const MIDDLE_OCTAVE = Array.from({ length: 12 }, (_, index) => 60 + index);
const SILENT_DB = -120;
const PHONE = { openOutput: openPhone, speaker: fakeAudio };
const WEB = { openOutput: openWeb, speaker: fakeWebAudio };

const clock = {
  nowMs: () => Date.now(),
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Each step's id is its chord symbol. */
function songOf(symbols, changes, durationBeats = 2) {
  const ids = symbols.split(' ').filter(Boolean);
  return {
    progression: { tempo: 120, style: 'block', swing: 0, loop: false, ...changes },
    steps: ids.map((id) => ({
      id,
      chord: id === 'rest' ? null : parseChord(id),
      voicingNotes: CHORDS[id],
      durationBeats,
    })),
    voicings: ids.map((id) => CHORDS[id] ?? []),
  };
}

let sound, speaker, onAvailability, onPosition, onEnd;

const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

async function wait(seconds) {
  await settle();
  jest.advanceTimersByTime(seconds * 1000);
  await settle();
}

function launch(twin) {
  ({ speaker } = twin);
  sound = createSoundService({ openOutput: twin.openOutput, clock });
  sound.start({ onAvailability });
}

const play = (song, fromStepId) => sound.play(song, { fromStepId, onPosition, onEnd });
const goToBackground = () => AppState.addEventListener.mock.lastCall[1]('background');
const stepsShown = () =>
  onPosition.mock.calls.map(([{ stepId }]) => stepId).filter((id, at, ids) => id !== ids[at - 1]);

/** All that has been played, from its first sound on. */
function heard() {
  const samples = speaker.render(0, Date.now(), SAMPLE_RATE);
  const first = samples.findIndex((value) => value !== 0);
  return { samples: samples.subarray(Math.max(0, first)), sampleRate: SAMPLE_RATE };
}

const chordAt = (sec, recording = heard()) =>
  soundingNotes(excerpt(recording, sec + 0.01), MIDDLE_OCTAVE);

/** The exported file as a DAW would play it on our piano, in a loop. */
async function renderExport({ progression, steps }, passes) {
  const { tracks } = parseMidi(midiFile(progression, steps));
  const secPerTick = tracks[0][0].microsecondsPerBeat / 480e6;
  const notes = [];
  let tick = 0;
  for (const { type, deltaTime, noteNumber } of Array(passes).fill(tracks[1]).flat()) {
    const frame = toFrames((tick += deltaTime) * secPerTick);
    if (type === 'noteOn') notes.push({ note: noteNumber, startFrame: frame });
    if (type === 'noteOff') notes.findLast(({ note }) => note === noteNumber).endFrame = frame;
  }
  const samples = await loadSamples(({ uri }) => fakeAssets.read(uri));
  const pcm = mix(createInstruments(samples).piano(notes));
  const first = pcm.findIndex((value) => value !== 0);
  return { pcm: pcm.subarray(first), onsets: [...new Set(notes.map((note) => note.startFrame))] };
}

/** How many frames late the expected waveform is heard at an onset, or NaN if not within 2 ms. */
function lagAt(frame, pcm, { samples }) {
  const expected = pcm.subarray(frame, frame + 400);
  const matches = (lag) =>
    expected.every((value, at) => Math.abs(samples[frame + lag + at] * 32768 - value) < 1500);
  return Array.from({ length: 129 }, (_, index) => index - 64).find(matches) ?? NaN;
}

async function expectToMatchExport(song, passes) {
  const { pcm, onsets } = await renderExport(song, passes);
  const recording = heard();
  expect(onsets.filter((frame) => Number.isNaN(lagAt(frame, pcm, recording)))).toEqual([]);
  const energy = (values) => values.reduce((sum, value) => sum + value * value, 0);
  const heardEnergy = energy(recording.samples.subarray(0, pcm.length)) * 32768 ** 2;
  expect(heardEnergy / energy(pcm)).toBeCloseTo(1, 2);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  [fakeAudio, fakeAssets, fakeDisk].forEach((fake) => fake.reset());
  fakeWebAudio.install();
  [onAvailability, onPosition, onEnd] = [jest.fn(), jest.fn(), jest.fn()];
});

afterEach(() => jest.clearAllTimers());

describe.each([
  ['phone', PHONE],
  ['web', WEB],
])('%s', (_, twin) => {
  test('a tap that comes before the samples sounds once they are in', async () => {
    launch(twin);
    sound.playChord(CHORDS.Em);
    await wait(1);
    expect(chordAt(0)).toEqual(CHORDS.Em);
  });

  test('a song stopped before the samples are in ends once, unheard', async () => {
    launch(twin);
    play(songOf('C'));
    sound.stop();
    await wait(1);
    expect(loudnessDb(heard())).toBe(SILENT_DB);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('missing samples are reported, and a later tap tries again', async () => {
    fakeAssets.areMissing = true;
    launch(twin);
    play(songOf('C'));
    await wait(1);
    expect(onEnd).toHaveBeenCalledTimes(1);

    fakeAssets.areMissing = false;
    sound.playKey(69);
    await wait(1);
    expect(onAvailability.mock.calls).toEqual([[false], [true]]);
    expect(chordAt(0)).toEqual([69]);
  });

  describe('once loaded', () => {
    beforeEach(async () => {
      launch(twin);
      await wait(0);
    });

    test('a chord replaces the last, while keys ring together', async () => {
      sound.playChord(CHORDS.C);
      await wait(0.5);
      sound.playChord(CHORDS.Dm);
      await wait(1);
      sound.stop();
      [61, 66, 70].forEach(sound.playKey);
      await wait(1);
      expect([0, 0.6, 1.6].map((sec) => chordAt(sec))).toEqual([CHORDS.C, CHORDS.Dm, [61, 66, 70]]);
    });

    test('a prepared chord is silent until played, and can be played again', async () => {
      sound.prepareChord(CHORDS.F);
      await wait(0.5);
      expect(loudnessDb(heard())).toBe(SILENT_DB);
      sound.playChord(CHORDS.F);
      await wait(5);
      sound.playChord(CHORDS.F);
      await wait(1);
      expect([chordAt(0), chordAt(5)]).toEqual([CHORDS.F, CHORDS.F]);
    });

    test.each(STYLES)('%s is heard as it is exported, around the loop too', async (style) => {
      const song = songOf('C Dm Em', { style, swing: 60, tempo: 133, loop: true }, 2.5);
      play(song);
      await wait(7);
      await expectToMatchExport(song, 2);
    });

    test('a long loop does not drift', async () => {
      const song = songOf('C Dm', { tempo: 173, loop: true }, 1.5);
      play(song);
      await wait(42);
      await expectToMatchExport(song, 40);
    });

    test('the playhead names each beat once, counts in once, and wraps', async () => {
      play(songOf('C Dm', { style: 'waltz', countIn: true, loop: true }));
      await wait(4.25);
      expect(onPosition.mock.calls.map(([{ stepId, beat }]) => `${stepId} ${beat}`)).toEqual([
        ...['null 0', 'null 1', 'null 2'],
        ...['C 0', 'C 1', 'Dm 2', 'Dm 0'],
        ...['C 0', 'C 1'],
      ]);
    });

    test('a chosen step is counted in up to its own beat, and the loop restarts at the first', async () => {
      play(songOf('C Dm', { countIn: true, loop: true }), 'Dm');
      await wait(3.75);
      expect(onPosition.mock.calls.map(([{ stepId, beat }]) => `${stepId} ${beat}`)).toEqual([
        ...['null 2', 'null 3', 'null 0', 'null 1'],
        ...['Dm 2', 'Dm 3', 'C 0', 'C 1'],
      ]);
      expect([chordAt(2), chordAt(3)]).toEqual([CHORDS.Dm, CHORDS.C]);
    });

    test.each([
      ['moved', 'Dm F C Em', 'Dm'],
      ['deleted', 'C Em F', 'Em'],
    ])('a chosen step that is %s in the count-in still sets the start', async (_, after, first) => {
      play(songOf('C Dm Em F', { countIn: true }), 'Dm');
      await wait(0.5);
      sound.update(songOf(after, { countIn: true }));
      await wait(2);
      expect(stepsShown()).toEqual([null, first]);
    });

    test('a rest keeps its time and the metronome', async () => {
      play(songOf('C rest Dm', { metronome: true }));
      await wait(3);
      expect(loudnessDb(excerpt(heard(), 1.1, 1.45))).toBe(SILENT_DB);
      expect(loudnessDb(excerpt(heard(), 1.45, 1.6))).toBeGreaterThan(-20);
      expect(chordAt(2.1)).toEqual(CHORDS.Dm);
    });

    test('a damped key falls silent', async () => {
      sound.playKey(60);
      await wait(0.1);
      sound.dampKey(60);
      await wait(0.5);
      expect(loudnessDb(excerpt(heard(), -0.4))).toBe(SILENT_DB);
    });

    test('the count-in clicks for a bar with an accent, though the metronome is off', async () => {
      play(songOf('C', { countIn: true }));
      await wait(3);
      const recording = heard();
      const [one, two, gap] = [0, 0.5, 0.75].map((sec) =>
        loudnessDb(excerpt(recording, sec, sec + 0.2))
      );
      expect([Math.round(one), Math.round(two), gap]).toEqual([-6, -10, SILENT_DB]);
      expect(chordAt(2)).toEqual(CHORDS.C);
    });

    test('each volume is heard during playback', async () => {
      play(songOf('C Dm Em', { metronome: true }));
      await wait(0.5);
      sound.setVolumes({ piano: 0, metronome: 0.5 });
      await wait(2);
      expect(loudnessDb(excerpt(heard(), 1.49, 1.6))).toBeCloseTo(-16, 0);
      expect(loudnessDb(excerpt(heard(), 1.6, 1.9))).toBe(SILENT_DB);
    });

    test('a song ends once, when its last step does', async () => {
      play(songOf('C Dm'));
      await wait(1.95);
      expect(onEnd).not.toHaveBeenCalled();
      await wait(0.2);
      sound.stop();
      expect(onEnd).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['stop', () => sound.stop()],
      ['the background', goToBackground],
      ['deleting every step', () => sound.update(songOf(''))],
    ])('%s ends playback once and leaves silence and no timer', async (_, end) => {
      play(songOf('C Dm', { loop: true, metronome: true }));
      await wait(0.7);
      end();
      await wait(2);
      expect(loudnessDb(excerpt(heard(), -1.9))).toBe(SILENT_DB);
      expect(onEnd).toHaveBeenCalledTimes(1);
      expect(jest.getTimerCount()).toBe(0);
    });

    test.each([
      ['a new chord', 'C Dm Em', 'C Dm F', 'C Dm F'],
      ['a new order', 'C Dm Em F', 'Em Dm C', 'C Dm C'],
      ['an added step', 'C Dm', 'C Dm Em', 'C Dm Em'],
      ['deleting the sounding step', 'C Dm Em', 'C Em', 'C Dm Em'],
      ['deleting every step so far', 'C Dm Em', 'F', 'C Dm F'],
      ['deleting the rest', 'C Dm Em', 'C Dm', 'C Dm'],
    ])('%s is heard from the next step', async (_, before, after, played) => {
      play(songOf(before));
      await wait(1.5);
      sound.update(songOf(after));
      await wait(2.5);
      const ids = played.split(' ');
      expect(stepsShown()).toEqual(ids);
      expect([0, 1, 2].map((sec) => chordAt(sec))).toEqual(
        [0, 1, 2].map((at) => CHORDS[ids[at]] ?? [])
      );
      expect(onEnd).toHaveBeenCalledTimes(1);
    });

    test('a new tempo, style and loop apply from the next step', async () => {
      play(songOf('C Dm'));
      await wait(0.5);
      sound.update(songOf('C Dm', { tempo: 60, style: 'up', loop: true }));
      await wait(3.2);
      expect([0.5, 1, 3].map((sec) => chordAt(sec))).toEqual([CHORDS.C, [62], [60]]);
      expect(stepsShown()).toEqual(['C', 'Dm', 'C']);
    });

    test('an invalid song is reported and ended, not thrown', async () => {
      play(songOf('C', { tempo: 0 }));
      expect(onAvailability.mock.calls).toEqual([[false]]);
      expect(onEnd).toHaveBeenCalledTimes(1);
    });
  });
});

describe('Sound unavailable', () => {
  test.each([
    ['the audio mode is refused', PHONE, fakeAudio, 'refusesMode'],
    ['iOS cannot activate its session', PHONE, fakeAudio, 'refusesSession'],
    ['Android reports a player error', PHONE, fakeAudio, 'failsToDecode'],
    ['the disk is full', PHONE, fakeDisk, 'isFull'],
    ['there is no AudioContext', WEB, fakeWebAudio, 'isMissing'],
    ['the context will not resume', WEB, fakeWebAudio, 'refusesResume'],
  ])('shows when %s, and clears when sound works', async (_, twin, fake, fault) => {
    fake[fault] = true;
    launch(twin);
    play(songOf('C'));
    await wait(0.5);
    sound.playChord(CHORDS.C);
    await wait(0.5);
    expect(onAvailability.mock.calls).toEqual([[false]]);
    expect(onEnd).toHaveBeenCalledTimes(1);

    fake[fault] = false;
    sound.playChord(CHORDS.C);
    await wait(0.5);
    expect(onAvailability.mock.calls).toEqual([[false], [true]]);
  });
});

describe('on a phone', () => {
  beforeEach(async () => {
    launch(PHONE);
    await wait(0);
  });

  test('a slow player is started early enough to leave no gap', async () => {
    fakeAudio.startLatencyMs = 90;
    const song = songOf('C Dm', { loop: true });
    play(song);
    await wait(8.5);
    expect(fakeAudio.runs).toHaveLength(2);
    await expectToMatchExport(song, 4);
  });

  test('a player whose clock runs early does not stall the next part', async () => {
    fakeAudio.startLatencyMs = -5;
    play(songOf('C Dm', { loop: true }));
    await wait(5.5);
    expect(stepsShown()).toEqual(['C', 'Dm', 'C', 'Dm', 'C', 'Dm']);
  });

  test('an edit that changes nothing heard costs no seam', async () => {
    play(songOf('C Dm Em'));
    await wait(0.5);
    sound.update(songOf('C Dm Em', { name: 'Renamed' }));
    await wait(3);
    expect(fakeAudio.runs).toHaveLength(1);
  });

  test('an interruption ends playback, and the system cannot restart it', async () => {
    play(songOf('C Dm', { loop: true }));
    await wait(0.5);
    fakeAudio.suspend();
    await wait(0.5);
    expect(onEnd).toHaveBeenCalledTimes(1);
    fakeAudio.resume();
    await wait(1);
    expect(loudnessDb(excerpt(heard(), -1))).toBe(SILENT_DB);
    expect(fakeAudio.players.some((player) => player.playing)).toBe(false);
  });

  test('sound goes on after the system empties the cache', async () => {
    sound.playKey(60);
    await wait(5);
    fakeDisk.purgeCache();
    sound.playKey(62);
    await wait(1);
    expect(chordAt(5)).toEqual([62]);
  });

  test('500 plays and edits leak no player, file or timer', async () => {
    const actions = [
      () => play(songOf('C Dm Em', { loop: true, tempo: 240 })),
      (turn) => sound.update(songOf('F C', { loop: true, style: STYLES[turn % 3] })),
      (turn) => sound.playKey(36 + (turn % 61)),
      (turn) => sound.playChord(Object.values(CHORDS)[turn % 4]),
      (turn) => turn % 2 === 0 && sound.stop(),
    ];
    for (let turn = 0; turn < 500; turn++) {
      actions[turn % actions.length](turn);
      jest.advanceTimersByTime((turn * 37) % 400);
      fakeAudio.runs.length = 0;
    }
    sound.stop();
    await wait(1);

    expect(fakeAudio.players).toHaveLength(8);
    expect(fakeAudio.audiblePlayers()).toEqual([]);
    expect(fakeDisk.pathsUnder('sound').length).toBeLessThanOrEqual(8);
    expect(jest.getTimerCount()).toBe(0);
    expect(onEnd).toHaveBeenCalledTimes(100);
    expect(onAvailability).not.toHaveBeenCalled();
  });

  test('the longest song is written a few megabytes at a time', async () => {
    const song = songOf(Array(512).fill('C').join(' '), { tempo: 40, style: 'up' }, 16);
    play({ ...song, steps: song.steps.map((step, id) => ({ ...step, id })) });
    await wait(100);
    expect(stepsShown()).toEqual([0, 1, 2, 3, 4]);
    expect(Math.max(...fakeAudio.runs.map(({ pcm }) => pcm.byteLength))).toBeLessThan(4e6);
  });
});

describe('on the web', () => {
  test('a tap anywhere unlocks the context, even while the samples load', () => {
    launch(WEB);
    fakeWebAudio.tap();
    expect(fakeWebAudio.context.state).toBe('running');
  });

  test('a loop holds only the next few seconds, and stop frees them', async () => {
    launch(WEB);
    play(songOf('C Dm', { loop: true, metronome: true }));
    await wait(60);
    expect(fakeWebAudio.context.connected.size).toBeLessThan(20);
    sound.stop();
    await wait(1);
    expect(fakeWebAudio.context.connected.size).toBe(2);
  });
});
