import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const BACKEND = fileURLToPath(new URL('..', import.meta.url));

export function folderFor(test) {
  const folder = mkdtempSync(path.join(tmpdir(), 'backend-'));
  test.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs node with `args` until it listens. `stop` gives its exit code and all that it printed. */
export async function spawnBackend(test, args, options) {
  const child = spawn(process.execPath, args, options);
  test.after(() => child.kill());
  const closed = once(child, 'close');
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  child.stdout.on('data', (text) => (output += text));
  await Promise.race([once(child.stdout, 'data'), closed]);
  const url = /Listening on (\S+)/.exec(output)?.[1];
  if (!url) throw new Error(`The backend did not start:\n${output}`);
  return {
    url,
    async stop() {
      child.kill();
      const [exitCode] = await closed;
      return { exitCode, output };
    },
  };
}
