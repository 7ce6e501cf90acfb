import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAMAGED, decode } from './format';

export const SETTINGS_KEY = 'settings';
export const LIST_KEY = 'progressions';
const STEPS_PREFIX = 'steps:';

export const keyOf = (id) => STEPS_PREFIX + id;

/** The id of the progression under a key, or null for any other key. */
export const idOf = (key) => (key.startsWith(STEPS_PREFIX) ? key.slice(STEPS_PREFIX.length) : null);

/** Gives a key's `text`, which is null if it has none, with what it has `stored` or a `problem`. */
export async function readKey(key) {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? { text } : { text, ...decode(text) };
  } catch {
    return DAMAGED;
  }
}

/**
 * Writes only if the key still holds the `known` text, so that no window overwrites what it has not
 * seen. Gives whether the key now holds `text`, and rejects if storage fails.
 */
export async function replaceText(key, known, text) {
  const present = await AsyncStorage.getItem(key);
  if (present === text) return true;
  if (present !== known) return false;
  await AsyncStorage.setItem(key, text);
  return true;
}
