// The release web app and both phone bundles, in dist/. `--platform web` makes one.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkReleaseSettings } from '../chord-app/releaseSettings.js';
import { APP, chosenPlatforms, exportRelease, ROOT } from './lib/expo.mjs';

const settingsFile = path.join(APP, '.env');

try {
  if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);
  checkReleaseSettings(process.env);
  for (const platform of chosenPlatforms()) exportRelease(platform, path.join(ROOT, 'dist'));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
