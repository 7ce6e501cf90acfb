import { TICKS_PER_BEAT, barBeats, stepEvents, stepSpans } from '../../../engine/index.js';
import { SAMPLE_RATE } from './wav.js';

/*
 * A passage is one playing of one step, or the count-in:
 *   stepId, score      what it was made from
 *   index              its step's place in that score. The count-in lies just before its first step
 *   startSec, endSec   its place since Play, unrounded so that loops never drift
 *   marks              `{ atSec, beat }` for its start and each later beat
 *   notes, clicks      what sounds, in frames from its start
 *   soundKey           equal for passages that sound alike
 */

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** A song with each step's place worked out, and nothing else: cheap even for 512 steps. */
export const layOut = (song) => ({ ...song, spans: stepSpans(song.progression, song.steps) });

function makePassage(score, startSec, { stepId, index, span, events, hasClicks }) {
  const { tempo, style } = score.progression;
  const secondsIn = (tick) => (Math.max(0, tick - span.startTick) * 60) / (tempo * TICKS_PER_BEAT);
  // Rounded down, so that a passage never reaches into the next.
  const framesIn = (tick) => Math.floor(secondsIn(tick) * SAMPLE_RATE);
  const beats = range(
    Math.floor(span.startTick / TICKS_PER_BEAT),
    Math.ceil(span.endTick / TICKS_PER_BEAT)
  ).map((count) => ({ tick: count * TICKS_PER_BEAT, beat: count % barBeats(style) }));

  const notes = events.map(({ note, startTick, endTick }) => ({
    note,
    startFrame: framesIn(startTick),
    endFrame: framesIn(endTick),
  }));
  const clicks = beats
    .filter(({ tick }) => hasClicks && tick >= span.startTick)
    .map(({ tick, beat }) => ({ startFrame: framesIn(tick), isAccent: beat === 0 }));

  return {
    stepId,
    index,
    score,
    startSec,
    endSec: startSec + secondsIn(span.endTick),
    marks: beats.map(({ tick, beat }) => ({ atSec: startSec + secondsIn(tick), beat })),
    notes,
    clicks,
    soundKey: JSON.stringify([notes, clicks]),
  };
}

function stepPassage(score, index, startSec) {
  const { progression, steps, voicings, spans } = score;
  return makePassage(score, startSec, {
    stepId: steps[index].id,
    index,
    span: spans[index],
    events: stepEvents(progression, spans[index], voicings[index]),
    hasClicks: progression.metronome,
  });
}

const indexOf = (steps, id) => steps.findIndex((step) => step.id === id);

/** The step `fromStepId`, or else the first. A count-in's bar leads up to that step's own beat. */
export function firstPassage(score, fromStepId) {
  const index = Math.max(0, indexOf(score.steps, fromStepId));
  if (!score.progression.countIn) return stepPassage(score, index, 0);
  const barTicks = barBeats(score.progression.style) * TICKS_PER_BEAT;
  const { startTick } = score.spans[index];
  const span = { startTick, endTick: startTick + barTicks };
  const countIn = { stepId: null, index: index - 1, span, events: [], hasClicks: true };
  return { ...makePassage(score, 0, countIn), nextStepId: fromStepId };
}

/** Where `score` goes on after a passage. If its step was deleted, the one before it decides. */
function indexAfter(passage, score) {
  const chosen = indexOf(score.steps, passage.nextStepId);
  if (chosen >= 0) return chosen;
  for (let played = passage.index; played >= 0; played--) {
    const index = indexOf(score.steps, passage.score.steps[played].id);
    if (index >= 0) return index + 1;
  }
  return 0;
}

/** What follows a passage in `score`, which may have been edited since. Null at the end. */
export function passageAfter(passage, score) {
  const index = indexAfter(passage, score);
  if (index < score.steps.length) return stepPassage(score, index, passage.endSec);
  return score.progression.loop ? stepPassage(score, 0, passage.endSec) : null;
}
