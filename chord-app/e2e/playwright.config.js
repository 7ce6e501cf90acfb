import { defineConfig } from '@playwright/test';

import { TEST_BUILD } from '../../scripts/lib/testBuild.mjs';
import { launchOptions } from './support/chromium.js';
import { PHONE, WEB_ORIGIN } from './support/site.js';

// Specs that start the backend share its port, and those that listen need a quiet machine.
const ONE_AT_A_TIME = /(acceptance|purchase|sound)\.spec/;

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 10000 },
  workers: 2,
  use: { ...PHONE, baseURL: WEB_ORIGIN, actionTimeout: 15000, launchOptions: launchOptions() },
  webServer: {
    command: `node support/server.js ${JSON.stringify(`${TEST_BUILD}/web`)}`,
    url: WEB_ORIGIN,
  },
  projects: [
    { name: 'app-serial', testMatch: ONE_AT_A_TIME, workers: 1 },
    { name: 'app', testIgnore: [ONE_AT_A_TIME, /privacy\.spec/], fullyParallel: true },
    { name: 'privacy', testMatch: /privacy\.spec/, workers: 1 },
  ],
});
