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
const BLOCK_FRAMES = 8192;
const SILENCE = new Int16Array(BLOCK_FRAMES);
const sum = new Float32Array(BLOCK_FRAMES);

// Phones have no JIT, so a loop's own upkeep is most of its cost: one loop takes four voices.
function addFour(offset, count, gain, a, b, c = SILENCE, d = SILENCE) {
  const target = sum.subarray(offset);
  for (let i = 0; i < count; i++) target[i] += (a[i] + b[i] + c[i] + d[i]) * gain;
}

function addOne(offset, count, gain, source) {
  const target = sum.subarray(offset);
  for (let i = 0; i < count; i++) target[i] += source[i] * gain;
}

function addReleasing(offset, count, gain, source, envelope) {
  const target = sum.subarray(offset);
  for (let i = 0; i < count; i++) target[i] += source[i] * envelope[i] * gain;
}

function clampInto(target, count) {
  const source = sum;
  for (let i = 0; i < count; i++) {
    const value = source[i];
    target[i] = value > 32767 ? 32767 : value < -32768 ? -32768 : value;
  }
}

const lastFrame = (voice) => Math.min(voice.endFrame, voice.startFrame + voice.tone.frameCount);
const releaseFrame = (voice) => voice.endFrame - RELEASE_FRAMES;
const within = (voices, fromFrame, toFrame) =>
  voices.filter((voice) => voice.startFrame < toFrame && lastFrame(voice) > fromFrame);

/** Adds a stretch in which no voice starts, ends or begins its release. */
function addStretch(voices, fromFrame, toFrame, offset) {
  const count = toFrame - fromFrame;
  const heldByGain = new Map();
  for (const voice of voices) {
    const { tone, startFrame, gain } = voice;
    const source = tone.read(toFrame - startFrame).subarray(fromFrame - startFrame);
    if (fromFrame < releaseFrame(voice)) {
      heldByGain.set(gain, [...(heldByGain.get(gain) ?? []), source]);
    } else {
      addReleasing(offset, count, gain, source, RELEASE.subarray(fromFrame - releaseFrame(voice)));
    }
  }
  heldByGain.forEach((sources, gain) => {
    while (sources.length > 1) addFour(offset, count, gain, ...sources.splice(0, 4));
    if (sources.length === 1) addOne(offset, count, gain, sources[0]);
  });
}

function mixBlock(voices, fromFrame, toFrame, target) {
  const changes = voices
    .flatMap((voice) => [voice.startFrame, releaseFrame(voice), lastFrame(voice)])
    .filter((frame) => frame > fromFrame && frame < toFrame);
  const edges = [...new Set([fromFrame, ...changes, toFrame])].sort((a, b) => a - b);
  sum.fill(0);
  edges.slice(1).forEach((end, index) => {
    const start = edges[index];
    addStretch(within(voices, start, end), start, end, start - fromFrame);
  });
  const canClip = voices.reduce((total, { gain }) => total + gain, 0) > 1;
  if (canClip) clampInto(target, toFrame - fromFrame);
  else target.set(sum.subarray(0, toFrame - fromFrame));
}

/** The frame after which the voices are all silent. */
const soundingFrames = (voices) => Math.max(0, ...voices.map(lastFrame));

/** The voices summed as 16-bit PCM: all of their sound, or the frames from one to another. */
export function mix(voices, fromFrame = 0, toFrame = soundingFrames(voices)) {
  const pcm = new Int16Array(toFrame - fromFrame);
  for (let start = fromFrame; start < toFrame; start += BLOCK_FRAMES) {
    const end = Math.min(start + BLOCK_FRAMES, toFrame);
    const sounding = within(voices, start, end);
    if (sounding.length > 0) mixBlock(sounding, start, end, pcm.subarray(start - fromFrame));
  }
  return pcm;
}
