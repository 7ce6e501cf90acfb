import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { BACKEND, folderFor, spawnBackend } from '../../backend/testing/backendProcess.js';
import { startFakeStores } from '../../backend/testing/fakeStores.js';
import { postCode } from '../../backend/testing/testBackend.js';

// Node 22.13 renamed the flag.
const PERMISSION = ['--permission', '--experimental-permission'].find((flag) =>
  process.allowedNodeEnvironmentFlags.has(flag)
);
const READ_ONLY = [PERMISSION, '--allow-fs-read=*', '--no-warnings'];
if (process.allowedNodeEnvironmentFlags.has('--allow-net')) READ_ONLY.push('--allow-net');

async function askEverything(url, { apple, google }) {
  const { jws } = await apple.sell();
  const { code } = google.sell();
  const statuses = new Set();
  const ask = async (text) => statuses.add((await postCode(url, text)).status);
  for (const text of [jws, code, `${code}x`, `${jws}x`, code.repeat(200), [code]]) await ask(text);
  // A store's error can quote the request, and must not be passed on to the log.
  google.fault = (context) => context.json({ error: { message: context.req.url } }, 500);
  await ask(code);
  await apple.stop();
  await ask(jws);
  for (let count = 0; count < 30; count += 1) await ask('flood');
  return [...statuses].sort();
}

async function runBackend(t, flags) {
  const stores = await startFakeStores();
  t.after(stores.stop);
  const home = folderFor(t);
  const { url, stop } = await spawnBackend(t, [...flags, path.join(BACKEND, 'bin/start.js')], {
    cwd: home,
    env: { ...stores.environment, HOME: home, TMPDIR: home },
  });
  assert.deepEqual(await askEverything(url, stores), [200, 400, 403, 404, 413, 429, 503]);
  const { output } = await stop();
  assert.deepEqual(output.trim().split('\n'), [
    `Listening on ${url}`,
    '503 Google answered 500',
    '503 Apple did not answer',
    '429 A client is over the limit',
  ]);
  return home;
}

test('the backend prints no code or address, and leaves no file', async (t) => {
  assert.deepEqual(readdirSync(await runBackend(t, [])), []);
});

test('the backend does all its work when forbidden to write anywhere', async (t) => {
  await runBackend(t, READ_ONLY);
});
