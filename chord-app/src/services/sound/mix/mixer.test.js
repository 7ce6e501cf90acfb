import { ceilingFor, createInstruments, POLYPHONY } from './instruments';
import { mix } from './mixer';
import { SAMPLED_NOTES, createPiano, plainTone } from './piano';
import { SAMPLE_RATE, decodeWav, encodeWav } from './wav';
import { keyLevel } from '../keyLevels';
import { loudnessDb, onsetsSec, soundingNotes } from '../../../../e2e/support/hearing';
import { fakeAssets } from '../../../../testing/fakes/expoAsset';

const samples = Object.fromEntries(
  [...SAMPLED_NOTES.map((note) => [note, `piano-${note}`]), ['accent', 'accent']].map(
    ([key, name]) => [key, decodeWav(fakeAssets.read(`${name}.wav`))]
  )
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

test.each([1, -1])('too loud a sum is turned down as a whole, to the ceiling (%i)', (sign) => {
  const pcm = mix([steady(sign * 20000), steady(sign * 20000, { startFrame: 9000 })], {
    ceiling: 0.5,
  });
  expect([pcm[0], pcm[9000]]).toEqual([sign * 8191, sign * 16383]);
});

test('the piano’s ceiling leaves room for the accent', () => {
  const accent = mix(createInstruments(samples).metronome([{ startFrame: 0, isAccent: true }]));
  expect(ceilingFor(1, 0) + Math.max(...accent.map(Math.abs)) / 32768).toBeLessThan(1);
  expect(ceilingFor(1, 1)).toBeLessThan(1);
});

test('no set of up to ten keys struck together passes full scale', () => {
  const { piano } = createInstruments(samples);
  const keys = Array.from({ length: 61 }, (_, key) =>
    mix(piano([{ note: 36 + key }]), { toFrame: 8000 })
  );
  let worst = 0;
  for (let frame = 0; frame < 8000; frame++) {
    const values = Int16Array.from(keys, (pcm) => pcm[frame]).sort();
    for (let count = 1, low = 0, high = 0; count <= POLYPHONY.key; count++) {
      low -= values[count - 1];
      high += values.at(-count);
      worst = Math.max(worst, (Math.max(low, high) * keyLevel(count)) / 32768);
    }
  }
  expect(worst).toBeGreaterThan(0.8);
  expect(worst).toBeLessThan(1);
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
  const pieces = [
    ...mix(voices, { toFrame: 5000 }),
    ...mix(voices, { fromFrame: 5000, toFrame: 12000 }),
  ];
  expect(pieces).toEqual([...mix(chord(), { toFrame: 12000 })]);
});

test('all 61 keys sound at once, at their own pitch and at an even level', () => {
  const { piano } = createInstruments(samples);
  for (let note = 36; note <= 96; note++) {
    const pcm = mix(piano([{ note }]), { toFrame: SAMPLE_RATE / 2 });
    const recording = {
      samples: Float32Array.from(pcm, (x) => x / 32768),
      sampleRate: SAMPLE_RATE,
    };
    const attack = { ...recording, samples: recording.samples.subarray(0, 3000) };
    // The two lowest keys have almost no fundamental, so their octave is listened for.
    const pitch = note < 38 ? note + 12 : note;
    expect(soundingNotes(recording, [pitch - 1, pitch, pitch + 1])).toEqual([pitch]);
    expect(onsetsSec(attack)[0]).toBeLessThan(0.001);
    expect(Math.abs(loudnessDb(recording) + 12.6)).toBeLessThan(6);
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
