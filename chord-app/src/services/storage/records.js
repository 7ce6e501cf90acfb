import * as v from 'valibot';

import { LANGUAGES } from '../../constants/languages';
import { DURATION_BEATS, SWING_PERCENT, TEMPO_BPM, VOLUME } from '../../constants/limits';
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

const between = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const stepped = (range) => v.pipe(between(range), v.multipleOf(range.step));

const id = v.pipe(v.string(), v.nonEmpty());
const date = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)))
);
const chord = v.custom(isChord);

export const SETTINGS = v.object({
  language: v.picklist(Object.keys(LANGUAGES)),
  defaultSpelling: v.picklist(SPELLINGS),
  pianoVolume: between(VOLUME),
  metronomeVolume: between(VOLUME),
  showKeyLabels: v.boolean(),
  reach: v.picklist(REACHES),
  preset: v.optional(v.picklist(Object.keys(PRESETS)), 'close'),
  notation: v.optional(v.picklist(NOTATIONS), 'english'),
  lastChord: chord,
});

export const PROGRESSION = v.object({
  id,
  name: v.pipe(
    v.string(),
    v.check((name) => readName(name) !== null)
  ),
  tempo: stepped(TEMPO_BPM),
  style: v.picklist(STYLES),
  swing: stepped(SWING_PERCENT),
  loop: v.boolean(),
  metronome: v.boolean(),
  countIn: v.boolean(),
  beatsPerBar: v.picklist([3, 4]),
  bassTrack: v.optional(v.boolean(), false),
  voicing: v.object(
    Object.fromEntries(
      Object.entries(VOICING_CHOICES).map(([option, choices]) => [
        option,
        v.optional(v.picklist(choices), DEFAULT_VOICING[option]),
      ])
    )
  ),
  createdAt: date,
  updatedAt: date,
});

export const STEP = v.object({
  id,
  chord: v.nullable(chord),
  // The engine judges a pin, and leads the step freely if it is no good.
  voicingNotes: v.nullable(v.array(v.number())),
  voicingFamily: v.nullish(v.picklist(FAMILIES)),
  topNote: v.nullable(stepped({ min: LOWEST_NOTE, max: HIGHEST_NOTE, step: 1 })),
  durationBeats: stepped(DURATION_BEATS),
});

export const INDEX = v.object({
  progressions: v.array(v.object({ ...PROGRESSION.entries, stepCount: v.number() })),
});

export const PIECE = v.object({
  progression: PROGRESSION,
  steps: v.pipe(
    v.array(STEP),
    v.check((steps) => new Set(steps.map((step) => step.id)).size === steps.length)
  ),
});
