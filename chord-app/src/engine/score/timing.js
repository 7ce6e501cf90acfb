import { checkRhythm } from './checks.js';

export const TICKS_PER_BEAT = 480;
const TICKS_PER_EIGHTH = TICKS_PER_BEAT / 2;

/** When an eighth sounds, counting from the progression's start. Eighth 1 at swing 50 → 280 */
export function eighthTick(eighth, swing) {
  const delayTicks = Math.round(((swing / 100) * TICKS_PER_EIGHTH) / 3);
  return eighth * TICKS_PER_EIGHTH + (eighth % 2) * delayTicks;
}

/**
 * Where each step lies: `{ firstEighth, eighthCount, startTick, endTick }`. A step ends where the
 * next begins, swing included. The very end never swings, so a loop keeps its written length.
 */
export function stepSpans(progression, steps) {
  checkRhythm(progression, steps);
  let nextEighth = 0;
  return steps.map(({ durationBeats }, index) => {
    const firstEighth = nextEighth;
    nextEighth += durationBeats * 2;
    return {
      firstEighth,
      eighthCount: durationBeats * 2,
      startTick: eighthTick(firstEighth, progression.swing),
      endTick: eighthTick(nextEighth, index === steps.length - 1 ? 0 : progression.swing),
    };
  });
}
