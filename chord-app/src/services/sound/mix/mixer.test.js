import { createInstruments } from './instruments';
import { mix } from './mixer';
import { SAMPLED_NOTES, createPiano, plainTone } from './piano';
import { SAMPLE_RATE, decodeWav, encodeWav } from './wav';
import { loudnessDb, onsetsSec, soundingNotes } from '../../../../e2e/support/hearing';
import { fakeAssets } from '../../../../testing/fakes/expoAsset';

const samples = Object.fromEntries(
  SAMPLED_NOTES.map((note) => [note, decodeWav(fakeAssets.read(`piano-${note}.wav`))])
);
const steady = (value, changes) => ({
  tone: plainTone(new Int16Array(20000).fill(value)),
  startFrame: 0,
  endFrame: Infinity,
  gain: 1,
  ...changes,
});

test('voices add up from their own first frames, each at its gain', () => {
  const five = [1, 2, 3, 4, 5].map((value) => steady(value));
  const pcm = mix([...five, steady(1000, { startFrame: 9000, gain: 0.5 })]);
  expect([pcm[0], pcm[8999], pcm[9000], pcm[20000], pcm.length]).toEqual([15, 15, 515, 500, 29000]);
});

test('too loud a sum is clamped, not wrapped', () => {
  expect(mix([steady(30000), steady(30000)])[0]).toBe(32767);
  expect(mix([steady(-30000), steady(-30000)])[0]).toBe(-32768);
});

test('a note fades smoothly to nothing at its end', () => {
  const pcm = mix([steady(10000, { endFrame: 8500 })]);
  const jumps = pcm.slice(1).map((value, frame) => Math.abs(value - pcm[frame]));
  expect([pcm.length, pcm[7000], pcm[8499]]).toEqual([8500, 10000, 0]);
  expect(Math.max(...jumps)).toBeLessThan(20);
});

test('a mix made in two pieces is the mix made at once', () => {
  const chord = () => createInstruments(samples).piano([{ note: 59 }, { note: 64 }]);
  const voices = chord();
  const pieces = [...mix(voices, 0, 5000), ...mix(voices, 5000, 12000)];
  expect(pieces).toEqual([...mix(chord(), 0, 12000)]);
});

test('all 61 keys sound at once, at their own pitch and at an even level', () => {
  const { piano } = createInstruments(samples);
  for (let note = 36; note <= 96; note++) {
    const pcm = mix(piano([{ note }]), 0, SAMPLE_RATE / 2);
    const recording = {
      samples: Float32Array.from(pcm, (x) => x / 32768),
      sampleRate: SAMPLE_RATE,
    };
    const attack = { ...recording, samples: recording.samples.subarray(0, 3000) };
    // The two lowest keys have almost no fundamental, so their octave is listened for.
    const pitch = note < 38 ? note + 12 : note;
    expect(soundingNotes(recording, [pitch - 1, pitch, pitch + 1])).toEqual([pitch]);
    expect(onsetsSec(attack)[0]).toBeLessThan(0.001);
    expect(Math.abs(loudnessDb(recording) + 11)).toBeLessThan(6);
  }
});

test('a note beyond the keyboard is refused', () => {
  expect(() => createPiano(samples)(20)).toThrow('no note 20');
});

test('a WAV reads back, and a cut or foreign file is refused', () => {
  const bytes = encodeWav([{ pcm: Int16Array.of(-5, 7), startFrame: 1 }], 4);
  expect([...decodeWav(bytes)]).toEqual([0, -5, 7, 0]);
  expect(() => decodeWav(bytes.slice(0, -2))).toThrow('WAV');
  expect(() => decodeWav(new Uint8Array(Buffer.from('<!doctype html>')))).toThrow('WAV');
});
