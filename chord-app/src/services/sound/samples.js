import { Asset } from 'expo-asset';

import { decodeWav } from './mix/wav';

const FILES = {
  36: require('../../../assets/sounds/piano-36.wav'),
  39: require('../../../assets/sounds/piano-39.wav'),
  42: require('../../../assets/sounds/piano-42.wav'),
  45: require('../../../assets/sounds/piano-45.wav'),
  48: require('../../../assets/sounds/piano-48.wav'),
  51: require('../../../assets/sounds/piano-51.wav'),
  54: require('../../../assets/sounds/piano-54.wav'),
  57: require('../../../assets/sounds/piano-57.wav'),
  60: require('../../../assets/sounds/piano-60.wav'),
  63: require('../../../assets/sounds/piano-63.wav'),
  66: require('../../../assets/sounds/piano-66.wav'),
  69: require('../../../assets/sounds/piano-69.wav'),
  72: require('../../../assets/sounds/piano-72.wav'),
  75: require('../../../assets/sounds/piano-75.wav'),
  78: require('../../../assets/sounds/piano-78.wav'),
  81: require('../../../assets/sounds/piano-81.wav'),
  84: require('../../../assets/sounds/piano-84.wav'),
  87: require('../../../assets/sounds/piano-87.wav'),
  90: require('../../../assets/sounds/piano-90.wav'),
  93: require('../../../assets/sounds/piano-93.wav'),
  96: require('../../../assets/sounds/piano-96.wav'),
  click: require('../../../assets/sounds/click.wav'),
  accent: require('../../../assets/sounds/accent.wav'),
};

/** PCM by MIDI note or by name. `readAsset` gives the bytes of one bundled asset. */
export async function loadSamples(readAsset) {
  const load = async ([name, file]) => [name, decodeWav(await readAsset(Asset.fromModule(file)))];
  return Object.fromEntries(await Promise.all(Object.entries(FILES).map(load)));
}
