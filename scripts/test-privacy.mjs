// Everything that docs/privacy.md promises, checked against the release builds.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, ROOT } from './lib/expo.mjs';
import { exportForTests, TEST_BUILD } from './lib/testBuild.mjs';

const checks = readdirSync(path.join(ROOT, 'scripts/privacy'))
  .filter((file) => file.endsWith('.test.mjs'))
  .map((file) => `scripts/privacy/${file}`);

const SUITES = [
  `node --test --test-reporter spec ${checks.join(' ')}`,
  'npm test -w chord-app -- privacy',
  'npx playwright test -c chord-app/e2e --project privacy',
];

// The suites run side by side, so each one's output is held until it ends.
async function passes(command) {
  const child = spawn(command, { cwd: ROOT, shell: true });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => output.push(text));
  const [exitCode] = await once(child, 'close');
  console.log(`\n${exitCode === 0 ? 'Passed' : 'FAILED'}: ${command}\n${Buffer.concat(output)}`);
  return exitCode === 0;
}

for (const platform of PLATFORMS) {
  if (!existsSync(path.join(TEST_BUILD, platform, 'metadata.json'))) exportForTests(platform);
}

const results = await Promise.all(SUITES.map(passes));
if (results.includes(false)) process.exitCode = 1;
