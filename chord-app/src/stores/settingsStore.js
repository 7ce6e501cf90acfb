import { create } from 'zustand';

import { DEFAULT_CHORD, DEFAULT_REACH, isBlackKey } from '../engine';
import i18n, { deviceLanguage } from '../locales/i18n';
import StorageService from '../services/storage/StorageService';
import { passGate } from './gate';
import { watchSave } from './saveStore';

const DEFAULTS = {
  language: 'en',
  defaultSpelling: 'flat',
  pianoVolume: 1,
  metronomeVolume: 0.7,
  showKeyLabels: true,
  reach: DEFAULT_REACH,
  preset: 'close',
  notation: 'english',
  lastChord: DEFAULT_CHORD,
};

/** The Settings record, and the `problem` that kept the stored one from being read, if any. */
export const useSettingsStore = create(() => ({ ...DEFAULTS, problem: null }));

const { getState, setState } = useSettingsStore;

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});

export async function loadSettings() {
  const { record, problem = null } = await StorageService.loadSettings();
  setState({ ...(record ?? { ...DEFAULTS, language: deviceLanguage() }), problem });
}

export function changeSettings(changes) {
  if ('reach' in changes && !passGate('reach', changes.reach)) return;
  setState(changes);
  const { problem, ...settings } = getState();
  // A record that could not be read stays as it is until the user replaces it.
  if (!problem) watchSave(StorageService.saveSettings(settings));
}

export const replaceUnreadableSettings = () => changeSettings({ problem: null });

/** A typed chord names its own spelling only if its root is a black key. */
export const inSpelling = (chord) =>
  isBlackKey(chord.root) ? chord : { ...chord, spelling: getState().defaultSpelling };
