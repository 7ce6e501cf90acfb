import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { MIGRATION_PAUSE_MS } from '../src/constants/limits';
import { useChordStore } from '../src/stores/chordStore';
import { stopSound } from '../src/stores/playbackStore';
import { useProgressionsStore } from '../src/stores/progressionsStore';
import { hideToast } from '../src/stores/toastStore';
import { useUndoStore } from '../src/stores/undoStore';
import { grantPro, revokePro } from './pro';

/** Lets promises, transitions and short timers finish, on the fake clock. */
export const settle = (ms = 700) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app on a phone that has Pro or not, and this in its `storage`. */
export async function launchApp({ pro = false, storage = {} } = {}) {
  jest.useFakeTimers();
  stopSound();
  hideToast();
  for (const store of [useChordStore, useProgressionsStore, useUndoStore]) {
    store.setState(store.getInitialState(), true);
  }
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storage));
  await (pro ? grantPro() : revokePro());
  render(<App />);
  await settle();
  // Whatever is stored in an older format is migrated once the first screen is up.
  await settle(MIGRATION_PAUSE_MS * Object.keys(storage).length);
}

const ROLES = /^(button|radio|checkbox|switch|tab)$/;

/** The control of that name, with or without its lock. */
export function control(name) {
  const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return screen.getAllByRole(ROLES, {
    name: new RegExp(`^${escaped}(, needs Pro|, tab, .*)?$`),
  })[0];
}

export async function press(...names) {
  for (const name of names) {
    fireEvent.press(control(name));
    await settle();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await settle();
}

export const textOf = (testID) =>
  screen.getAllByTestId(testID).map(({ children }) => children.join(''));

export const litKeys = () =>
  screen.getAllByTestId(/-lit$/).map(({ props }) => Number(props.testID.split('-')[1]));
