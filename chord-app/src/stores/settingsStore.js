import isEqual from 'fast-deep-equal';
import { create } from 'zustand';

import { DEFAULT_CHORD, DEFAULT_REACH, isBlackKey } from '../engine';
import i18n, { deviceLanguage } from '../locales/i18n';
import StorageService from '../services/storage/StorageService';
import { hasPro, passGate } from './gate';
import { showToast } from './toastStore';

/** The settings of a new install. */
export const defaultSettings = () => ({
  language: deviceLanguage(),
  defaultSpelling: 'flat',
  notation: 'english',
  pianoVolume: 1,
  metronomeVolume: 0.7,
  showKeyLabels: true,
  reach: DEFAULT_REACH,
  reachChosenAt: null,
  preset: 'close',
  lastChord: DEFAULT_CHORD,
  lastVoicing: null,
  backedUpAt: null,
});

/** The Settings record, and the `problem` that kept the stored one from being read, if any. */
export const useSettingsStore = create(() => ({ ...defaultSettings(), problem: null }));

const { getState, setState } = useSettingsStore;

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});

/** Changes settings without asking the gate. */
export function keepSettings(changes) {
  setState(changes);
  const { problem, ...settings } = getState();
  // A record that could not be read stays as it is until the user replaces it.
  if (!problem) StorageService.saveSettings(settings, changes);
}

/** Reads the settings, at launch and whenever another window has changed them. */
export async function loadSettings() {
  const { settings, damaged, problem } = await StorageService.loadSettings();
  const loaded = Object.entries({ ...defaultSettings(), ...settings, problem });
  setState(
    Object.fromEntries(loaded.filter(([field, value]) => !isEqual(value, getState()[field])))
  );
  if (damaged.length === 0) return;
  showToast('settings.repaired', { long: true });
  keepSettings({});
}

export function changeSettings(changes) {
  if ('reach' in changes && !passGate('reach', changes.reach)) return;
  const isNewReach = 'reach' in changes && changes.reach !== getState().reach;
  // Progressions follow a new reach only if it is chosen with Pro.
  const reachChosenAt = hasPro() ? new Date().toISOString() : null;
  keepSettings(isNewReach ? { ...changes, reachChosenAt } : changes);
}

export function replaceUnreadableSettings() {
  const { problem, ...settings } = getState();
  setState({ problem: null });
  StorageService.replaceSettings(settings);
}

/** A typed chord names its own spelling only if its root is a black key. */
export const inSpelling = (chord) =>
  isBlackKey(chord.root) ? chord : { ...chord, spelling: getState().defaultSpelling };
