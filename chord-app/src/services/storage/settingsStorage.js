import AsyncStorage from '@react-native-async-storage/async-storage';
import { safeParse } from 'valibot';

import { readKey, SETTINGS_KEY } from './disk';
import { encode } from './format';
import { inTurn, send } from './outbox';
import { SETTINGS_FIELDS } from './records';

/** The changes that are not yet written. */
let unsent = {};
/** Whether the user has asked to write over settings from a newer version. */
let mayReplace = false;

/** Gives the good `settings`, and the names of the `damaged` ones. A missing one is neither. */
export function readSettings(stored = {}) {
  const settings = {};
  const damaged = [];
  for (const [field, schema] of Object.entries(SETTINGS_FIELDS)) {
    const { success, output } = safeParse(schema, stored[field]);
    if (success) settings[field] = output;
    else if (field in stored) damaged.push(field);
  }
  // Notes mean nothing without their chord.
  if (!settings.lastChord) delete settings.lastVoicing;
  return { settings, damaged };
}

async function load() {
  const { stored, problem = null } = await readKey(SETTINGS_KEY);
  const { settings, damaged } = readSettings(stored);
  return { settings: { ...settings, ...unsent }, damaged, problem };
}

function save(all, changes) {
  unsent = { ...unsent, ...changes };
  return send(SETTINGS_KEY, async () => {
    const sent = unsent;
    const { settings, problem } = await load();
    if (problem !== 'newer' || mayReplace) {
      await AsyncStorage.setItem(SETTINGS_KEY, encode({ ...all, ...settings }));
    }
    mayReplace = false;
    if (unsent === sent) unsent = {};
  });
}

export default {
  /** Gives `{ settings, damaged }`, with the `problem` if nothing at all could be read. */
  loadSettings: () => inTurn(load),

  /** Lays `changes` over what is stored, which another window may have changed. `all` fills gaps. */
  saveSettings: save,

  replaceSettings(all) {
    mayReplace = true;
    return save(all, all);
  },
};
