// The sound service on either output, with a fake speaker and the means to listen to it.
import { parseMidi } from 'midi-file';
import { AppState } from 'react-native';

import { excerpt, soundingNotes } from '../e2e/support/hearing';
import { midiFile, parseChord } from '../src/engine';
import { createSoundService } from '../src/services/sound/createSoundService';
import { createInstruments } from '../src/services/sound/mix/instruments';
import { mix } from '../src/services/sound/mix/mixer';
import { SAMPLE_RATE, toFrames } from '../src/services/sound/mix/wav';
import { openOutput as openPhone } from '../src/services/sound/output.js';
import { openOutput as openWeb } from '../src/services/sound/output.web';
import { loadSamples } from '../src/services/sound/samples';
import { fakeAssets } from './fakes/expoAsset';
import { fakeAudio } from './fakes/expoAudio';
import { fakeDisk } from './fakes/expoFileSystem';
import { fakeScreen } from './fakes/expoKeepAwake';
import { fakeWebAudio } from './fakes/webAudio';

jest.mock('expo-keep-awake', () => require('./fakes/expoKeepAwake'));

export const CHORDS = { C: [60, 64, 67], Dm: [62, 65, 69], Em: [64, 67, 71], F: [60, 65, 69] };
const MIDDLE_OCTAVE = Array.from({ length: 12 }, (_, index) => 60 + index);
export const SILENT_DB = -120;
export const PHONE = { openOutput: openPhone, speaker: fakeAudio };
export const WEB = { openOutput: openWeb, speaker: fakeWebAudio };

// The app's timers that came due while it was busy, or null when it is not.
let overdue = null;

const clock = {
  nowMs: () => Date.now(),
  after(delayMs, action) {
    const timer = setTimeout(() => (overdue ? overdue.push(action) : action()), delayMs);
    return () => clearTimeout(timer);
  },
};

/** Each step's id is its chord symbol. */
export function songOf(symbols, changes, durationBeats = 2) {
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

let speaker;
export let sound, onAvailability, onPosition, onEnd;

const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

export async function wait(seconds) {
  await settle();
  jest.advanceTimersByTime(seconds * 1000);
  await settle();
}

/** Lets time pass for the speaker, while none of the app's own timers can run. */
export async function waitBusy(seconds) {
  const actions = (overdue = []);
  await wait(seconds);
  overdue = null;
  actions.forEach((action) => action());
}

export function launch(twin) {
  ({ speaker } = twin);
  sound = createSoundService({ openOutput: twin.openOutput, clock });
  sound.start({ onAvailability });
}

/** Launches, and waits until all that is made ahead has been made. */
export async function launchFully(twin) {
  launch(twin);
  await wait(5);
}

export const play = (song, fromStepId) => sound.play(song, { fromStepId, onPosition, onEnd });
export const goToBackground = () => AppState.addEventListener.mock.lastCall[1]('background');
export const stepsShown = () =>
  onPosition.mock.calls.map(([{ stepId }]) => stepId).filter((id, at, ids) => id !== ids[at - 1]);

/** All that has been played, from its first sound on. */
export function heard() {
  const samples = speaker.render(0, Date.now(), SAMPLE_RATE);
  const first = samples.findIndex((value) => value !== 0);
  return { samples: samples.subarray(Math.max(0, first)), sampleRate: SAMPLE_RATE };
}

export const chordAt = (sec, recording = heard()) =>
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

export async function expectToMatchExport(song, passes) {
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
  [fakeAudio, fakeAssets, fakeDisk, fakeScreen].forEach((fake) => fake.reset());
  fakeWebAudio.install();
  [onAvailability, onPosition, onEnd] = [jest.fn(), jest.fn(), jest.fn()];
});

afterEach(() => jest.clearAllTimers());

export const peakOf = ({ samples }) => samples.reduce((peak, x) => Math.max(peak, Math.abs(x)), 0);
