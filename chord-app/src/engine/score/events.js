import { checkVoicing, demand } from './checks.js';
import { PATTERNS, barBeats } from './styles.js';
import { eighthTick, stepSpans } from './timing.js';

/** The events of one step, given its entry in `stepSpans`. They depend on no other step. */
export function stepEvents({ style, swing, voicing }, span, notes, field = 'voicing') {
  checkVoicing(notes, field);
  if (notes.length === 0) return [];
  const eighths = Array.from({ length: span.eighthCount }, (_, index) => span.firstEighth + index);
  const places = eighths.map((eighth) => eighth % (barBeats(style) * 2));
  const ringing = new Map();

  return PATTERNS[style](notes, places, voicing?.bass ?? true).flatMap((struck, index) => {
    const startTick = eighthTick(eighths[index], swing);
    return struck.map((note) => {
      if (ringing.has(note)) ringing.get(note).endTick = startTick;
      ringing.set(note, { note, startTick, endTick: span.endTick });
      return ringing.get(note);
    });
  });
}

/**
 * Every note of one pass as `{ note, startTick, endTick }`, by onset and then by pitch. A note
 * rings until it is struck again or its step ends. Playback and the MIDI file both come from here.
 * `isWanted(note, voicing)` keeps only some of each step's notes.
 */
export function noteEvents(progression, steps, voicings, isWanted = () => true) {
  const spans = stepSpans(progression, steps);
  demand(voicings?.length === steps.length, 'voicings', 'one for each step', voicings);
  return spans.flatMap((span, index) =>
    stepEvents(progression, span, voicings[index], `voicings[${index}]`).filter(({ note }) =>
      isWanted(note, voicings[index])
    )
  );
}

/** Whether swing would move anything: some note must start or end on an off-beat. */
export function canSwing({ style }, steps) {
  const isArpeggio = style === 'up' || style === 'down';
  return isArpeggio || steps.slice(0, -1).some((step) => !Number.isInteger(step.durationBeats));
}
