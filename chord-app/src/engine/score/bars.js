import { DURATION_BEATS } from '../limits.js';

/** The beat on which each step starts, and last the beat on which the progression ends. */
function onsetsOf(steps) {
  let beat = 0;
  return [0, ...steps.map((step) => (beat += step.durationBeats))];
}

/** Where each step starts: its `bar`, from 1, and its `beat` in that bar, from 0. */
export const barPlaces = (steps, beatsPerBar) =>
  onsetsOf(steps)
    .slice(0, -1)
    .map((onset) => ({ bar: Math.floor(onset / beatsPerBar) + 1, beat: onset % beatsPerBar }));

/*
 * For a bar of so many beats, where each eighth of the other metre lands. Halves stay halves, and a
 * last beat or eighth stays the last. Whole beats of 4/4, and all of 3/4, come back as they were.
 */
const LANDINGS = {
  3: [0, 0.5, 1, 1, 1.5, 2, 2, 2.5],
  4: [0, 0.5, 1, 2, 3, 3.5],
};

/** Moves the onsets of one bar apart until each has an eighth of its own, before `endBeat`. */
function keptApart(beats, endBeat) {
  const { step } = DURATION_BEATS;
  let earliest = 0;
  return beats.map((beat, index) => {
    const placed = Math.min(Math.max(beat, earliest), endBeat - (beats.length - index) * step);
    earliest = placed + step;
    return placed;
  });
}

/**
 * The steps' lengths in bars of `to` beats, with each bar still a bar: 4 → 3, and 2 + 2 → 1.5 + 1.5.
 * A bar with more chords than the new one has eighths becomes two bars.
 */
export function rebarredLengths(steps, from, to) {
  const bars = new Map();
  for (const onset of onsetsOf(steps)) {
    const bar = Math.floor(onset / from);
    bars.set(bar, [...(bars.get(bar) ?? []), LANDINGS[to][(onset % from) * 2]]);
  }
  let addedBars = 0;
  const onsets = [...bars].flatMap(([bar, beats]) => {
    const start = (bar + addedBars) * to;
    const span = Math.ceil((beats.length * DURATION_BEATS.step) / to);
    addedBars += span - 1;
    const spread = beats.map((beat) => beat * span);
    return keptApart(spread, span * to).map((beat) => start + beat);
  });
  return steps.map((_, index) => onsets[index + 1] - onsets[index]);
}
