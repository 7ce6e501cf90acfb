import {
  chordSymbol,
  describeSteps,
  editChord,
  homeVoicing,
  inversionCount,
  listVoicings,
  MELODY_RANGE,
  movement,
} from '../engine';

// How a step's written chord, pin and melody note bear on each other. The `options` are its
// progression's leading options. A step's octave belongs to its pin, and goes when that does.

export const inMelodyRange = (note) => note >= MELODY_RANGE.min && note <= MELODY_RANGE.max;

const unshifted = (chord) => ({ ...chord, octaveShift: 0 });
const uprightSymbol = (chord) => chordSymbol(editChord(chord, { inversion: 0 }));

/** Whether the engine keeps these notes as a pin of this chord. It depends on their bass. */
function canPin(chord, notes, options) {
  const step = { chord, voicingNotes: notes, voicingFamily: options.family };
  return describeSteps([step], options, [notes])[0].pinned;
}

/** The step as voice-leading's to voice. */
export const freed = (step) => ({
  ...step,
  chord: step.chord && unshifted(step.chord),
  voicingNotes: null,
  voicingFamily: null,
});

/**
 * The step pinned to a `voicing` that sounds as `chord`. Its written chord stays if that is the
 * same chord and may have this bass: under automatic inversions, Am that sounds as Am/C is still Am.
 */
export function pinned(step, { chord, voicing: { notes }, family = null }, options) {
  const stays =
    uprightSymbol(chord) === uprightSymbol(step.chord) && canPin(step.chord, notes, options);
  return {
    ...step,
    chord: stays ? { ...step.chord, octaveShift: chord.octaveShift } : chord,
    voicingNotes: notes,
    voicingFamily: family,
  };
}

/** The step pinned to `notes` in place of what is `voiced`. A melody note follows the highest. */
export function setByHand(step, voiced, { chord, notes }, options) {
  const follows = step.topNote === voiced.voicing.notes.at(-1) && inMelodyRange(notes.at(-1));
  return {
    ...pinned(step, { chord, voicing: { notes }, family: voiced.family }, options),
    topNote: follows ? notes.at(-1) : step.topNote,
  };
}

/** The step under a melody note, or under none. A pin stays only if it already ends on that note. */
export function underMelody(step, topNote) {
  const agrees = topNote === null || step.voicingNotes?.at(-1) === topNote;
  return { ...(agrees ? step : freed(step)), topNote };
}

/** A family's `{ chord, voicing, family }` rows for a step, over each bass that it may have. */
export function rowsFor(step, family, options) {
  const written = unshifted(step.chord);
  const others = Array.from({ length: options.bass ? inversionCount(written) : 0 })
    .map((_, inversion) => editChord(written, { inversion }))
    .filter((other) => chordSymbol(other) !== chordSymbol(written))
    .filter((other) => canPin(written, homeVoicing(other).notes, options));
  const topNote = inMelodyRange(step.topNote) ? step.topNote : null;
  return [written, ...others].flatMap((chord) =>
    listVoicings(chord, { ...options, family, topNote }).map((voicing) => ({
      chord,
      voicing,
      family,
    }))
  );
}

/** The step pinned over its written bass, as near as can be to what sounds as `voiced`. */
export function overWrittenBass(step, voiced, options) {
  const distance = (row) => movement(voiced.voicing.notes, row.voicing.notes);
  const rows = rowsFor(step, voiced.family, { ...options, autoInversions: false });
  const [nearest] = rows.sort((a, b) => distance(a) - distance(b));
  return nearest ? pinned(step, nearest, options) : step;
}

/** The spread that a step sounds in. It has none if it is pinned to a shape from elsewhere. */
export function spreadOf(step, { pinned: isPinned, voicing }, options) {
  const shapeOf = ({ notes }) => notes.map((note) => note - notes[0]).join();
  const isOwn = (row) => shapeOf(row.voicing) === shapeOf(voicing);
  return !isPinned || rowsFor(step, 'standard', options).some(isOwn) ? step.chord.spread : null;
}
