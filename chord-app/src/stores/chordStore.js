import { useMemo } from 'react';
import { create } from 'zustand';

import { NEEDS_PRO } from '../constants/gating';
import { DEFAULT_REACH, exploreVoicings, familiesFor, homeVoicing, plainTriad } from '../engine';
import { rangeOf } from '../utils/keyLayout';
import { changesFromSymbol, gatedFields, keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { hasPro, passGate, passGates, useIsPro } from './gate';
import { changeSettings, inSpelling, useSettingsStore } from './settingsStore';

/**
 * The Explorer's `family`, and what "Use" has `picked`: `{ voicing, family }`, or null for home.
 * The chord itself is the settings' `lastChord`.
 */
export const useChordStore = create(() => ({ family: 'standard', picked: null }));

const { getState, setState } = useChordStore;

const pickedFields = ({ family, voicing }) => [
  ['family', family],
  ['voicingRank', voicing.rank],
];
const isFree = (fields) => !fields.some(([feature, value]) => NEEDS_PRO[feature](value));

/** Without Pro, a Pro chord shows as its plain triad and a Pro voicing as home. */
function visible(stored, picked, pro) {
  const chord = pro || isFree(gatedFields(stored)) ? stored : plainTriad(stored);
  const isPicked = Boolean(picked) && chord === stored && (pro || isFree(pickedFields(picked)));
  return { chord, voicing: isPicked ? picked.voicing : homeVoicing(chord), isPicked };
}

/** The Builder's `chord` and `voicing`, and whether that voicing `isPicked`. */
export const currentChord = () =>
  visible(useSettingsStore.getState().lastChord, getState().picked, hasPro());

export function useCurrentChord() {
  const stored = useSettingsStore((settings) => settings.lastChord);
  const picked = useChordStore((state) => state.picked);
  const pro = useIsPro();
  return useMemo(() => visible(stored, picked, pro), [stored, picked, pro]);
}

function setChord(lastChord, picked) {
  setState({ picked });
  changeSettings({ lastChord });
}

/** Gives whether the chord was changed. */
export function changeChord(changes) {
  const { chord, isPicked } = currentChord();
  const edited = tryEdit(chord, changes);
  if (edited) setChord(edited, isPicked && keepsVoicing(chord, edited) ? getState().picked : null);
  return Boolean(edited);
}

export const typeChord = (typed) => changeChord(changesFromSymbol(inSpelling(typed)));

export function shiftChord(direction) {
  const current = currentChord();
  const shifted = tryShift(current, direction);
  if (!shifted) return;
  const { picked } = getState();
  setChord(shifted.chord, current.isPicked ? { ...picked, voicing: shifted.voicing } : null);
}

/** Sets the default spelling, and respells the Builder's chord so that the choice shows. */
export function chooseDefaultSpelling(spelling) {
  const { lastChord } = useSettingsStore.getState();
  changeSettings({ defaultSpelling: spelling, lastChord: { ...lastChord, spelling } });
}

export function chooseFamily(family) {
  if (passGate('family', family)) setState({ family });
}

/** "Use": makes an Explorer row the Builder's voicing. Gives whether it did. */
export function pickVoicing({ chord, voicing }, family) {
  const picked = { voicing, family };
  const allowed = passGates([...gatedFields(chord), ...pickedFields(picked)]);
  if (allowed) setChord(chord, picked);
  return allowed;
}

/** The Explorer's `families`, `family` and `rows`. Locked rows are only a `lockedCount`. */
export function useExplorer(chord) {
  const pro = useIsPro();
  const chosen = useChordStore((state) => state.family);
  const reach = useSettingsStore((settings) => (pro ? settings.reach : DEFAULT_REACH));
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
