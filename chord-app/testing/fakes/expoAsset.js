// expo-asset, serving the app's real sound files.
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { fakeDisk } from './expoFileSystem';

const SOUNDS = path.join(__dirname, '../../assets/sounds');

// jest-expo turns every asset into the module 1. Metro numbers them, so do that for the sounds.
const FIRST_SOUND_ID = 1000;
const soundNames = readdirSync(SOUNDS).filter((name) => name.endsWith('.wav'));
soundNames.forEach((name, index) =>
  jest.doMock(path.join(SOUNDS, name), () => FIRST_SOUND_ID + index)
);

export const fakeAssets = {
  areMissing: false,
  /** The bytes that the bundle holds at an asset's `uri`. */
  read: (uri) => new Uint8Array(readFileSync(path.join(SOUNDS, path.basename(uri)))),
  reset() {
    this.areMissing = false;
  },
};

export class Asset {
  localUri = null;
  downloaded = false;

  constructor({ uri }) {
    this.uri = uri;
  }

  static fromURI(uri) {
    return new Asset({ uri });
  }

  static fromModule(id) {
    if (typeof id === 'string') return Asset.fromURI(id);
    if (typeof id !== 'number')
      throw new Error(`Module "${id}" is missing from the asset registry`);
    return Asset.fromURI(`/assets/${soundNames[id - FIRST_SOUND_ID] ?? id}`);
  }

  static loadAsync(ids) {
    return Promise.all([ids].flat().map((id) => Asset.fromModule(id).downloadAsync()));
  }

  async downloadAsync() {
    if (fakeAssets.areMissing) throw new Error(`Unable to download asset from url: ${this.uri}`);
    const localPath = `/app/cache/ExponentAsset-${path.basename(this.uri)}`;
    if (this.uri.endsWith('.wav')) fakeDisk.files.set(localPath, fakeAssets.read(this.uri));
    this.localUri = `file://${localPath}`;
    this.downloaded = true;
    return this;
  }
}
