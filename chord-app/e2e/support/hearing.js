// What can be heard in a recording of `{ samples, sampleRate }`.
const FLOOR_DB = -120;
const AUDIBLE = 0.002;
const RISE = 3;
const NOISE = 1e-9;

/** The part of a recording between two times. Negative times count back from its end. */
export function excerpt({ samples, sampleRate }, fromSec, toSec = Infinity) {
  const [from, to] = [fromSec, toSec].map((sec) => Math.round(sec * sampleRate));
  return { samples: samples.subarray(from, to), sampleRate };
}

/** The loudest sample in dB of full scale: -120 for silence, and above -30 for any note. */
export function loudnessDb({ samples }) {
  const peak = samples.reduce((most, value) => Math.max(most, value, -value), 0);
  return Math.max(FLOOR_DB, 20 * Math.log10(peak));
}

/** The amplitude at one frequency, through a Hann window, by Goertzel's recurrence. */
function amplitudeAt(windowed, sampleRate, note) {
  const hertz = 440 * 2 ** ((note - 69) / 12);
  const factor = 2 * Math.cos((2 * Math.PI * hertz) / sampleRate);
  let [last, beforeLast] = [0, 0];
  for (let frame = 0; frame < windowed.length; frame++) {
    const next = windowed[frame] + factor * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return Math.sqrt(last ** 2 + beforeLast ** 2 - factor * last * beforeLast) / windowed.length;
}

/**
 * The candidates whose fundamentals sound in the first 0.4 s after the sound begins. A played
 * note's overtones count too, so leave out of the candidates the octave, twelfth and so on above it.
 * The fundamentals of C2 and C♯2 are too weak to find.
 */
export function soundingNotes(recording, candidates) {
  const { sampleRate } = recording;
  const start = recording.samples.findIndex((value) => Math.abs(value) > AUDIBLE);
  if (start < 0) return [];
  const windowed = excerpt(recording, start / sampleRate, start / sampleRate + 0.4).samples.map(
    (value, frame, { length }) => value * Math.sin((Math.PI * frame) / length) ** 2
  );
  const amplitudes = candidates.map((note) => amplitudeAt(windowed, sampleRate, note));
  const least = loudnessDb({ samples: windowed }) - 39;
  return candidates.filter((_, index) => 20 * Math.log10(amplitudes[index]) > least);
}

/** The weights that best foretell each sample from those before it, by Burg's method. */
function fitPredictor(samples, order) {
  const [forward, backward] = [Float64Array.from(samples), Float64Array.from(samples)];
  let weights = [1];
  for (let lag = 1; lag <= order; lag++) {
    let [shared, total] = [0, 1e-9];
    for (let frame = lag; frame < samples.length; frame++) {
      const ahead = forward[frame];
      const behind = backward[frame - lag];
      shared += ahead * behind;
      total += ahead * ahead + behind * behind;
    }
    const reflection = (-2 * shared) / total;
    for (let frame = lag; frame < samples.length; frame++) {
      const ahead = forward[frame];
      forward[frame] += reflection * backward[frame - lag];
      backward[frame - lag] += reflection * ahead;
    }
    weights = [...weights, 0].map((weight, index, all) => weight + reflection * all[lag - index]);
  }
  return weights;
}

// A hammer's energy lies low, and a predictor of the same order sees further back at a low rate.
function decimate({ samples, sampleRate }) {
  const factor = Math.round(sampleRate / 16000);
  const averageAt = (_, index) =>
    samples.subarray(index * factor, (index + 1) * factor).reduce((a, b) => a + b) / factor;
  const length = Math.floor(samples.length / factor);
  return { samples: Float32Array.from({ length }, averageAt), sampleRate: sampleRate / factor };
}

/** The running total of the energy that the last 64 ms did not foretell. */
function surpriseTotals({ samples, sampleRate }) {
  const hop = Math.round(0.016 * sampleRate);
  const totals = new Float64Array(samples.length + 1);
  let weights;
  for (let frame = 0; frame < samples.length; frame++) {
    if (frame % hop === 0) {
      weights = fitPredictor(samples.subarray(Math.max(0, frame - 4 * hop), frame), 128);
    }
    let error = 0;
    for (let lag = 0; lag < weights.length && lag <= frame; lag++) {
      error += weights[lag] * samples[frame - lag];
    }
    totals[frame + 1] = totals[frame] + error * error;
  }
  return totals;
}

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

function bestOf(candidates, score) {
  const scores = candidates.map(score);
  return candidates[scores.indexOf(Math.max(...scores))];
}

/**
 * When each note, chord or click begins. Ringing strings are easy to foretell, so a new hammer
 * stands out even among louder notes. Onsets must be 70 ms apart.
 */
export function onsetsSec(recording) {
  const { samples, sampleRate } = decimate(recording);
  const totals = surpriseTotals({ samples, sampleRate });
  const [short, long, search, rest] = [5, 12, 38, 70].map((ms) =>
    Math.round(ms * sampleRate * 1e-3)
  );
  const totalAt = (frame) => totals[Math.min(Math.max(frame, 0), samples.length)];
  const mean = (from, to) => (totalAt(to) - totalAt(from)) / (to - from) + NOISE;

  // A release just before the onset may raise the alarm, so look on for the greatest surprise,
  // and then back for the frame that best splits the quiet from the loud.
  function pinpoint(alarm) {
    const peak = bestOf(range(alarm, alarm + search), (frame) => mean(frame, frame + short));
    const [from, to] = [peak - 2 * long, peak + short];
    const cost = (start, end) => (end - start) * Math.log(mean(start, end));
    return bestOf(range(from + 1, to), (frame) => -cost(from, frame) - cost(frame, to));
  }

  const onsets = [];
  for (let frame = 0; frame < samples.length - search; frame++) {
    if (mean(frame, frame + short) < RISE * mean(frame - long, frame)) continue;
    const onset = Math.max(0, pinpoint(frame));
    onsets.push(onset / sampleRate);
    frame = Math.max(frame, onset) + rest;
  }
  return onsets;
}
