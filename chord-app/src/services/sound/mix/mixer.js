import { toFrames } from './wav.js';

/*
 * A voice is `{ tone, startFrame, endFrame, gain }`. It fades out just before its end rather than
 * after it, so the mix of a step is silent at both edges and can be joined or cut there cleanly.
 */

const RELEASE_FRAMES = toFrames(0.03);
const RELEASE = Float32Array.from(
  { length: RELEASE_FRAMES },
  (_, frame) => Math.cos((Math.PI * (frame + 1)) / (2 * RELEASE_FRAMES)) ** 2
);
const BLOCK_FRAMES = 4096;
const SILENCE = new Int16Array(BLOCK_FRAMES);
// Frames times voices: about 3 ms of work without a JIT.
const SLICE_SIZE = 24576;
const FULL_SCALE = 32767;

/** The peak to which a louder mix is turned down, unless told otherwise. It leaves room for a click. */
export const PIANO_CEILING = 0.69;

// Phones have no JIT, so a loop's own upkeep is most of its cost: one loop takes four voices.
function addFour(target, count, gain, a, b, c = SILENCE, d = SILENCE) {
  for (let i = 0; i < count; i++) target[i] += (a[i] + b[i] + c[i] + d[i]) * gain;
}

function addOne(target, count, gain, source) {
  for (let i = 0; i < count; i++) target[i] += source[i] * gain;
}

function addReleasing(target, count, gain, source, envelope) {
  for (let i = 0; i < count; i++) target[i] += source[i] * envelope[i] * gain;
}

function scale(block, factor) {
  for (let i = 0, count = block.length; i < count; i++) block[i] *= factor;
}

function peakOf(block) {
  let [low, high] = [0, 0];
  for (let i = 0, count = block.length; i < count; i++) {
    const value = block[i];
    if (value > high) high = value;
    else if (value < low) low = value;
  }
  return Math.max(high, -low);
}

const lastFrame = (voice) => Math.min(voice.endFrame, voice.startFrame + voice.tone.frameCount);
const releaseFrame = (voice) => voice.endFrame - RELEASE_FRAMES;
const within = (voices, fromFrame, toFrame) =>
  voices.filter((voice) => voice.startFrame < toFrame && lastFrame(voice) > fromFrame);

/** Adds a stretch in which no voice starts, ends or begins its release. */
function addStretch(voices, fromFrame, toFrame, target) {
  const count = toFrame - fromFrame;
  const heldByGain = new Map();
  for (const voice of voices) {
    const { tone, startFrame, gain } = voice;
    const source = tone.read(toFrame - startFrame).subarray(fromFrame - startFrame);
    if (fromFrame < releaseFrame(voice)) {
      heldByGain.set(gain, [...(heldByGain.get(gain) ?? []), source]);
    } else {
      addReleasing(target, count, gain, source, RELEASE.subarray(fromFrame - releaseFrame(voice)));
    }
  }
  heldByGain.forEach((sources, gain) => {
    while (sources.length > 1) addFour(target, count, gain, ...sources.splice(0, 4));
    if (sources.length === 1) addOne(target, count, gain, sources[0]);
  });
}

function mixBlock(voices, fromFrame, toFrame, target) {
  const changes = voices
    .flatMap((voice) => [voice.startFrame, releaseFrame(voice), lastFrame(voice)])
    .filter((frame) => frame > fromFrame && frame < toFrame);
  const edges = [...new Set([fromFrame, ...changes, toFrame])].sort((a, b) => a - b);
  edges.slice(1).forEach((end, index) => {
    const start = edges[index];
    addStretch(within(voices, start, end), start, end, target.subarray(start - fromFrame));
  });
}

/** The frame after which the voices are all silent. */
const soundingFrames = (voices) => Math.max(0, ...voices.map(lastFrame));

/**
 * Sums voices as 16-bit PCM: all of their sound, or the frames from one to another. If the sum peaks
 * over `ceiling`, all of it is turned down by one `factor`. Yields between slices of the work, and
 * returns `{ pcm, factor }`.
 */
export function* mixInSlices(voices, options = {}) {
  const { fromFrame = 0, toFrame = soundingFrames(voices), ceiling = PIANO_CEILING } = options;
  const sum = new Float32Array(Math.max(0, toFrame - fromFrame));
  const blocks = [];
  let peak = 0;
  let work = 0;
  for (let start = fromFrame; start < toFrame; start += BLOCK_FRAMES) {
    const end = Math.min(start + BLOCK_FRAMES, toFrame);
    const sounding = within(voices, start, end);
    const block = sum.subarray(start - fromFrame, end - fromFrame);
    if (sounding.length === 0) continue;
    mixBlock(sounding, start, end, block);
    blocks.push(block);
    const canPeak = sounding.reduce((total, { gain }) => total + gain, 0) > ceiling;
    if (canPeak) peak = Math.max(peak, peakOf(block) / FULL_SCALE);
    work += block.length * sounding.length;
    if (work < SLICE_SIZE) continue;
    work = 0;
    yield;
  }
  const factor = peak > ceiling ? ceiling / peak : 1;
  for (const [index, block] of factor < 1 ? blocks.entries() : []) {
    scale(block, factor);
    if ((index * BLOCK_FRAMES) % SLICE_SIZE === 0) yield;
  }
  return { pcm: new Int16Array(sum), factor };
}

/** Runs the remaining slices of some work at once, and gives its result. */
export function finish(slices) {
  for (;;) {
    const { done, value } = slices.next();
    if (done) return value;
  }
}

/** The same mix, made at once. */
export const mix = (voices, options) => finish(mixInSlices(voices, options)).pcm;
