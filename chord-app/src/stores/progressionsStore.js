import { nanoid } from 'nanoid/non-secure';
import { is } from 'valibot';
import { create } from 'zustand';

import { barBeats, PRESETS } from '../engine';
import i18n from '../locales/i18n';
import { PROGRESSION } from '../services/storage/records';
import StorageService from '../services/storage/StorageService';
import { numberedName } from '../utils/typedText';
import { passGate } from './gate';
import { watchSave } from './saveStore';
import { changeSettings, useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';

const DEFAULTS = {
  tempo: 100,
  style: 'block',
  swing: 0,
  loop: false,
  metronome: false,
  countIn: false,
  beatsPerBar: 4,
  bassTrack: false,
};

/**
 * `summaries` lists every progression, last edited first, and is null until loaded. `pieces` holds
 * `{ progression, steps }` by id for those that have been opened.
 */
export const useProgressionsStore = create(() => ({ summaries: null, pieces: {}, problem: null }));

const { getState, setState } = useProgressionsStore;

export const newId = () => nanoid(12);
export const pieceOf = (id) => getState().pieces[id];

const now = () => new Date().toISOString();
const newestFirst = (summaries) =>
  summaries.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
const allBut = (id) => getState().summaries.filter((summary) => summary.id !== id);
const names = () => getState().summaries.map((summary) => summary.name);

function hold(piece) {
  const { id } = piece.progression;
  const summaries = newestFirst([StorageService.summaryOf(piece), ...allBut(id)]);
  setState({ summaries, pieces: { ...getState().pieces, [id]: piece } });
}

/** The one way in which a progression changes. Gives whether the user was allowed to. */
export function savePiece({ progression, steps }) {
  if (!passGate('editProgressions')) return false;
  const piece = { progression: { ...progression, updatedAt: now() }, steps };
  hold(piece);
  watchSave(StorageService.savePiece(piece, getState().summaries));
  return true;
}

export async function loadProgressions() {
  const { summaries, problem = null } = await StorageService.loadSummaries();
  setState({ summaries: newestFirst(summaries), pieces: {}, problem });
}

/** Brings a progression's steps into memory. Gives the piece, or null after saying why not. */
export async function openPiece(id) {
  if (pieceOf(id)) return pieceOf(id);
  const { piece, problem } = await StorageService.loadPiece(id);
  if (problem) showToast(`progressions.cannotOpen.${problem}`);
  else if (!pieceOf(id) && getState().summaries.some((each) => each.id === id)) hold(piece);
  return pieceOf(id) ?? null;
}

function saveNew(fields, steps) {
  const id = newId();
  return savePiece({ progression: { ...fields, id, createdAt: now() }, steps }) ? id : null;
}

/** Gives the new progression's id, or null. */
export function createProgression() {
  const name = numberedName(i18n.t('progressions.defaultName'), names(), 1);
  return saveNew({ ...DEFAULTS, name, voicing: PRESETS[useSettingsStore.getState().preset] }, []);
}

export async function duplicateProgression(id) {
  const piece = await openPiece(id);
  if (!piece) return;
  const stem = piece.progression.name.replace(/ \d{1,2}$/, '');
  saveNew(
    { ...piece.progression, name: numberedName(stem, names(), 2) },
    piece.steps.map((step) => ({ ...step, id: newId() }))
  );
}

/** Changes fields of an open progression. Gives whether it did. */
export function changeProgression(id, changes) {
  const { progression, steps } = pieceOf(id);
  const changed = { ...progression, ...changes };
  changed.beatsPerBar = barBeats(changed.style);
  return is(PROGRESSION, changed) && savePiece({ progression: changed, steps });
}

/** Gives a progression a preset's voicing, which new progressions then start with too. */
export function choosePreset(id, preset) {
  const chosen = changeProgression(id, { voicing: PRESETS[preset] });
  if (chosen) changeSettings({ preset });
  return chosen;
}

export async function renameProgression(id, name) {
  if (await openPiece(id)) changeProgression(id, { name });
}

export function deleteProgression(id) {
  if (!passGate('editProgressions')) return;
  const { [id]: deleted, ...pieces } = getState().pieces;
  setState({ summaries: allBut(id), pieces });
  watchSave(StorageService.deletePiece(id, getState().summaries));
}
