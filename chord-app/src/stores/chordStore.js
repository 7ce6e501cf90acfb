import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NEEDS_PRO } from '../constants/gating';
import {
  DEFAULT_CHORD,
  describeSteps,
  editChord,
  homeVoicing,
  keyName,
  listVoicings,
  MELODY_RANGE,
  plainTriad,
} from '../engine';
import { changesFromSymbol, gatedFields, keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { hasPro, passGate, passGates, useIsPro } from './gate';
import { changeSettings, useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';

/**
 * The Explorer's `family` and `topNote`. The Builder's chord is the settings' `lastChord` and
 * `lastVoicing`, or a `draft` of the two while a chord is being made for a progression.
 */
export const useChordStore = create(() => ({ family: null, topNote: null, draft: null }));

const { getState, setState } = useChordStore;
const settings = () => ({ ...useSettingsStore.getState(), ...getState().draft });

function keep(chosen) {
  const { draft } = getState();
  if (draft) setState({ draft: { ...draft, ...chosen } });
  else changeSettings(chosen);
}

/** Sets the Builder's own chord aside for a clean one. Gives the function that brings it back. */
export function startNewChord() {
  const owner = Symbol();
  const lastChord = { ...DEFAULT_CHORD, spelling: settings().defaultSpelling };
  setState({ draft: { owner, lastChord, lastVoicing: null } });
  // The next screen can open before this one has slid away.
  return () => {
    if (getState().draft?.owner === owner) setState({ draft: null });
  };
}

const isFree = (fields) => !fields.some(([feature, value]) => NEEDS_PRO[feature](value));
const pickedFields = (family, { rank }) => [
  ['family', family],
  ['voicingRank', rank],
];

// Judged by its notes and not by a stored rank, which a backup file could be made to say.
const isFreeRow = (chord, { notes, family }) =>
  listVoicings(chord).some((row) => isFree(pickedFields(family, row)) && isEqual(row.notes, notes));

/** Without Pro, a Pro chord shows as its plain triad and a Pro voicing as home. */
function visible({ lastChord, lastVoicing, reach }, pro) {
  const chord = pro || isFree(gatedFields(lastChord)) ? lastChord : plainTriad(lastChord);
  const isPicked =
    Boolean(lastVoicing) && chord === lastChord && (pro || isFreeRow(chord, lastVoicing));
  if (!isPicked) return { chord, voicing: homeVoicing(chord), family: null, isPicked };
  const { notes, family } = lastVoicing;
  const step = { chord, voicingNotes: notes, voicingFamily: family };
  return { chord, voicing: describeSteps([step], { reach }, [notes])[0].voicing, family, isPicked };
}

/** The Builder's `chord` and `voicing`, whether that `isPicked`, and from which `family`, if any. */
export const currentChord = () => visible(settings(), hasPro());

export function useCurrentChord() {
  const stored = useSettingsStore(
    useShallow(({ lastChord, lastVoicing, reach }) => ({ lastChord, lastVoicing, reach }))
  );
  const draft = useChordStore((state) => state.draft);
  const pro = useIsPro();
  return useMemo(() => visible({ ...stored, ...draft }, pro), [stored, draft, pro]);
}

/** The remembered chord in another spelling, with all that only Pro shows of it. */
function respelled(spelling) {
  const { lastChord, lastVoicing } = settings();
  const { octaveShift } = lastChord;
  return { lastChord: { ...editChord(lastChord, { spelling }), octaveShift }, lastVoicing };
}

/** Gives whether the chord was changed. */
export function changeChord(changes) {
  const { chord } = currentChord();
  const edited = tryEdit(chord, changes);
  if (!edited) return false;
  const { lastChord, lastVoicing } = settings();
  if (!keepsVoicing(chord, edited, changes)) keep({ lastChord: edited, lastVoicing: null });
  else if (chord === lastChord) keep({ lastChord: edited, lastVoicing });
  else if ('spelling' in changes) keep(respelled(edited.spelling));
  return true;
}

export const typeChord = (typed) => changeChord(changesFromSymbol(typed));

export function shiftChord(direction) {
  const current = currentChord();
  const shifted = tryShift(current, direction);
  if (!shifted) return;
  const lastVoicing = current.isPicked
    ? { notes: shifted.voicing.notes, family: current.family }
    : null;
  keep({ lastChord: shifted.chord, lastVoicing });
}

/** Sets the default spelling, and respells the Builder's chord so that the choice shows. */
export const chooseDefaultSpelling = (spelling) =>
  changeSettings({ defaultSpelling: spelling, ...respelled(spelling) });

export function chooseFamily(family) {
  if (passGate('family', family)) setState({ family });
}

/** Lists only voicings under this note, or all for null. */
export function chooseTopNote(topNote) {
  if (!passGate('topNote', topNote)) return;
  if (topNote === null || topNote >= MELODY_RANGE.min) setState({ topNote });
  else showToast('explorer.topTooLow', { values: { name: keyName(MELODY_RANGE.min) } });
}

/** "Use": makes a voicing the Builder's. Gives whether it did. */
export function pickVoicing({ chord, voicing }, family) {
  const allowed = passGates([...gatedFields(chord), ...pickedFields(family, voicing)]);
  if (allowed) keep({ lastChord: chord, lastVoicing: { notes: voicing.notes, family } });
  return allowed;
}

export const mayEditNotes = () => passGate('editNotes');

/** Gives the Builder notes that were set by hand, and their name. Gives whether it did. */
export const setNotes = ({ chord, notes }) =>
  mayEditNotes() && pickVoicing({ chord, voicing: { notes } }, null);
