import assert from 'node:assert/strict';
import { execFileSync, execSync, spawnSync } from 'node:child_process';
import { appendFileSync, existsSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';

import { BACKEND, folderFor, spawnBackend } from './backendProcess.js';
import { startFakeStores } from './fakeStores.js';
import { isSigned } from './isSigned.js';
import { postCode } from './testBackend.js';

// Stands in for `npm install`, without the network. Only declared packages are linked.
function linkDependencies(folder) {
  const { dependencies } = JSON.parse(readFileSync(path.join(folder, 'package.json')));
  for (const name of Object.keys(dependencies)) {
    const candidates = createRequire(import.meta.url).resolve.paths(name);
    const installed = candidates.map((modules) => path.join(modules, name)).find(existsSync);
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(installed, link, 'junction');
  }
}

function unpack(folder) {
  const packed = execSync(`npm pack --silent --pack-destination "${folder}"`, { cwd: BACKEND });
  const tarball = String(packed).trim();
  const files = String(execFileSync('tar', ['-tzf', tarball], { cwd: folder }));
  execFileSync('tar', ['-xzf', tarball], { cwd: folder });
  return { files, cwd: path.join(folder, 'package') };
}

test('the packed backend makes its keys, starts and verifies a purchase', async (t) => {
  const { files, cwd } = unpack(folderFor(t));
  assert.doesNotMatch(files, /test|\.env$/m);
  linkDependencies(cwd);
  const run = (script) => spawnSync(process.execPath, [script], { cwd, env: {}, encoding: 'utf8' });

  const withoutKeys = run('bin/start.js');
  assert.equal(withoutKeys.status, 1);
  assert.match(withoutKeys.stderr, /ENTITLEMENT_PRIVATE_KEY is not set/);

  const [, publicKey] = /EXPO_PUBLIC_ENTITLEMENT_KEY=(\w+)/.exec(run('bin/keys.js').stdout);
  assert.equal(run('bin/keys.js').status, 1, 'a second run must not replace the keys');

  const stores = await startFakeStores();
  t.after(stores.stop);
  const settings = { ...stores.apple.settings, PORT: 0, TRUSTED_PROXIES: '127.0.0.1' };
  const lines = Object.entries(settings).map((pair) => pair.join('='));
  appendFileSync(path.join(cwd, '.env'), lines.join('\n'));
  const { url } = await spawnBackend(t, ['bin/start.js'], { cwd, env: {} });

  const { body } = await postCode(url, (await stores.apple.sell()).jws);
  assert.equal(body.status, 'pro');
  assert.ok(isSigned(body, publicKey));
});
