import isEqual from 'fast-deep-equal';
import { safeParse } from 'valibot';

import { leadingOptions, leadVoices, REACHES } from '../../engine';
import i18n from '../../locales/i18n';
import { looksBlank } from '../../utils/typedText';
import { areNotes, haveOwnIds, OUTLINE, STEP } from './records';

// What a progression is, wherever it comes from: storage, a backup file or an edit. Whatever is not
// fit to store gives null.

/**
 * A progression whole. It is never changed in place.
 * @typedef {object} ProgressionRecord
 * @property {object} progression Its own fields, which are the spec's Progression.
 * @property {object[]} steps
 * @property {number[][]} voicings The notes that each step sounds. A rest has none.
 * @property {string} reach The hand that those notes were led for.
 */

const parsed = (schema, value) => {
  const { success, output } = safeParse(schema, value, { abortEarly: true });
  return success ? output : null;
};

const areSteps = (steps) => !steps.includes(null) && haveOwnIds(steps);

/** Each entry brings a progression from that format to the next. */
const MIGRATIONS = {
  // Format 1 took names that show as nothing. It has no led notes, so reading leads it.
  1: ({ progression, steps }) => ({
    progression:
      typeof progression?.name === 'string' && looksBlank(progression.name)
        ? { ...progression, name: i18n.t('progressions.defaultName') }
        : progression,
    steps,
  }),
};

const migrate = (stored, version) =>
  version in MIGRATIONS ? migrate(MIGRATIONS[version](stored), version + 1) : stored;

/** Leads the steps afresh. */
export const ledRecord = ({ progression, steps }, reach) => ({
  progression,
  steps,
  voicings: leadVoices(steps, leadingOptions(progression, reach)),
  reach,
});

/** Checks and migrates what was stored. If its notes are missing, it is led for `reach`. */
export function readRecord(stored, reach) {
  const current = migrate(stored, stored.version);
  const outline = parsed(OUTLINE, current);
  const steps = outline?.steps.map((step) => parsed(STEP, step));
  if (!outline || !areSteps(steps)) return null;
  const { progression } = outline;
  const voicings = outline.steps.map((step) => step.ledNotes);
  const fits = (notes, i) => areNotes(notes) && (notes.length === 0) === (steps[i].chord === null);
  return REACHES.includes(current.reach) && voicings.every(fits)
    ? { progression, steps, voicings, reach: current.reach }
    : ledRecord({ progression, steps }, reach);
}

export const toStored = ({ progression, steps, voicings, reach }) => ({
  progression,
  reach,
  steps: steps.map((step, position) => ({
    ...step,
    ledNotes: voicings[position],
    progressionId: progression.id,
    position,
  })),
});

/** What the list shows of a progression. */
export const summaryOf = ({ progression, steps }) => ({ ...progression, stepCount: steps.length });

/** The same from storage, without the cost of checking each step. */
export function readSummary(stored) {
  const outline = parsed(OUTLINE, migrate(stored, stored.version));
  return outline && summaryOf(outline);
}

/** Checks only the steps that are new. One that equals its old self stays the same object. */
function editedSteps(steps, oldSteps) {
  if (steps === oldSteps) return steps;
  const oldById = new Map(oldSteps.map((step) => [step.id, step]));
  const checked = steps.map((step) => {
    const old = oldById.get(step.id);
    const read = step === old ? old : parsed(STEP, step);
    return isEqual(read, old) ? old : read;
  });
  return isEqual(checked, oldSteps) ? oldSteps : checked;
}

/**
 * The record after an edit to `{ progression, steps }`: `before` itself if nothing has changed. It
 * is led again only if the steps or an option of the leading changed.
 */
export function editedRecord(before, edited, reach) {
  const progression = parsed(OUTLINE, edited)?.progression;
  const steps = progression && editedSteps(edited.steps, before.steps);
  if (!progression || !areSteps(steps)) return null;
  const options = [progression, before.progression].map((each) => leadingOptions(each, reach));
  if (steps !== before.steps || !isEqual(...options)) {
    return ledRecord({ progression, steps }, reach);
  }
  return isEqual(progression, before.progression) ? before : { ...before, progression };
}
