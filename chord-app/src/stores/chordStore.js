import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NEEDS_PRO } from '../constants/gating';
import {
  DEFAULT_REACH,
  describeSteps,
  editChord,
  exploreVoicings,
  familiesFor,
  homeVoicing,
  listVoicings,
  plainTriad,
} from '../engine';
import { rangeOf } from '../utils/keyLayout';
import { changesFromSymbol, gatedFields, keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { hasPro, passGate, passGates, useIsPro } from './gate';
import { changeSettings, useSettingsStore } from './settingsStore';

/** The Explorer's `family`. The Builder's chord is the settings' `lastChord` and `lastVoicing`. */
export const useChordStore = create(() => ({ family: 'standard' }));

const { setState } = useChordStore;
const settings = useSettingsStore.getState;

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
  const pro = useIsPro();
  return useMemo(() => visible(stored, pro), [stored, pro]);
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
  if (!keepsVoicing(chord, edited, changes))
    changeSettings({ lastChord: edited, lastVoicing: null });
  else if (chord === lastChord) changeSettings({ lastChord: edited, lastVoicing });
  else if ('spelling' in changes) changeSettings(respelled(edited.spelling));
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
  changeSettings({ lastChord: shifted.chord, lastVoicing });
}

/** Sets the default spelling, and respells the Builder's chord so that the choice shows. */
export const chooseDefaultSpelling = (spelling) =>
  changeSettings({ defaultSpelling: spelling, ...respelled(spelling) });

export function chooseFamily(family) {
  if (passGate('family', family)) setState({ family });
}

/** "Use": makes a voicing the Builder's. Notes set by hand have no family. Gives whether it did. */
export function pickVoicing({ chord, voicing }, family = null) {
  const allowed = passGates([...gatedFields(chord), ...pickedFields(family, voicing)]);
  if (allowed) changeSettings({ lastChord: chord, lastVoicing: { notes: voicing.notes, family } });
  return allowed;
}

/** The Explorer's `families`, `family` and `rows`. Locked rows are only a `lockedCount`. */
export function useExplorer(chord) {
  const pro = useIsPro();
  const chosen = useChordStore((state) => state.family);
  const reach = useSettingsStore((state) => (pro ? state.reach : DEFAULT_REACH));
  const families = useMemo(() => familiesFor(chord), [chord]);
  const family = pro && families.includes(chosen) ? chosen : 'standard';
  return useMemo(() => {
    const all = exploreVoicings(chord, { family, reach });
    const rows = all.filter(({ voicing }) => pro || !NEEDS_PRO.voicingRank(voicing.rank));
    return {
      families,
      family,
      rows,
      lockedCount: all.length - rows.length,
      homeId: family === 'standard' ? homeVoicing(chord).id : null,
      range: rangeOf(rows.map((row) => row.voicing)),
    };
  }, [chord, families, family, reach, pro]);
}
