import * as v from 'valibot';

import { LANGUAGES } from '../../constants/languages';
import {
  DURATION_BEATS,
  MAX_STEPS,
  SWING_PERCENT,
  TEMPO_BPM,
  VOLUME,
} from '../../constants/limits';
import {
  DEFAULT_VOICING,
  FAMILIES,
  HIGHEST_NOTE,
  isChord,
  LOWEST_NOTE,
  NOTATIONS,
  PRESETS,
  REACHES,
  SPELLINGS,
  STYLES,
  VOICING_CHOICES,
} from '../../engine';
import { readName } from '../../utils/typedText';

// The rules of each stored record, which edits must keep too. docs/storage.md describes them.
// A field with a default may be left out, as format 1 leaves out those that came after it.

const between = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const stepped = (range) => v.pipe(between(range), v.multipleOf(range.step));
const textThat = (holds) => v.pipe(v.string(), v.check(holds));
const orNull = (schema) => v.nullish(schema, null);

// It becomes part of a storage key, and a key of plain objects.
const progressionId = textThat((id) => /^[\w~-]{1,64}$/.test(id) && !(id in {}));
const date = textThat((text) => !Number.isNaN(Date.parse(text)));
const chord = v.custom(isChord);
const family = v.picklist(FAMILIES);
const isNote = (note) => Number.isInteger(note) && note >= LOWEST_NOTE && note <= HIGHEST_NOTE;

/** Whether these are keys of the keyboard, lowest first, with none twice. */
export const areNotes = (notes) =>
  Array.isArray(notes) && notes.every((note, i) => isNote(note) && note > (notes[i - 1] ?? 0));

export const haveOwnIds = (things) => new Set(things.map(({ id }) => id)).size === things.length;

/** Each setting is checked alone, so that a bad one costs no other. */
export const SETTINGS_FIELDS = {
  language: v.picklist(Object.keys(LANGUAGES)),
  defaultSpelling: v.picklist(SPELLINGS),
  notation: v.picklist(NOTATIONS),
  pianoVolume: between(VOLUME),
  metronomeVolume: between(VOLUME),
  showKeyLabels: v.boolean(),
  reach: v.picklist(REACHES),
  reachChosenAt: v.nullable(date),
  preset: v.picklist(Object.keys(PRESETS)),
  lastChord: chord,
  lastVoicing: v.nullable(
    v.object({ notes: v.pipe(v.custom(areNotes), v.nonEmpty()), family: v.nullable(family) })
  ),
  backedUpAt: v.nullable(date),
};

const voicingOptions = Object.entries(VOICING_CHOICES).map(([option, choices]) => [
  option,
  v.optional(v.picklist(choices), DEFAULT_VOICING[option]),
]);

export const PROGRESSION = v.object({
  id: progressionId,
  name: textThat((name) => readName(name) !== null),
  tempo: stepped(TEMPO_BPM),
  style: v.picklist(STYLES),
  swing: stepped(SWING_PERCENT),
  loop: v.boolean(),
  metronome: v.boolean(),
  countIn: v.boolean(),
  beatsPerBar: v.picklist([3, 4]),
  bassTrack: v.optional(v.boolean(), false),
  voicing: v.object(Object.fromEntries(voicingOptions)),
  createdAt: date,
  updatedAt: date,
});

export const STEP = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  chord: v.nullable(chord),
  durationBeats: stepped(DURATION_BEATS),
  // The engine judges a pin, and leads the step freely if it is no good.
  voicingNotes: orNull(v.array(v.number())),
  voicingFamily: orNull(family),
  topNote: orNull(v.pipe(v.number(), v.check(isNote))),
});

/** A stored progression with its steps only counted, which is all that the list needs. */
export const OUTLINE = v.object({
  progression: PROGRESSION,
  steps: v.custom((steps) => Array.isArray(steps) && steps.length <= MAX_STEPS),
});

export const LIST = v.object({ progressions: v.array(PROGRESSION) });
