import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { makeKeys } from '../src/keys.js';

const file = path.resolve('.env');

if (existsSync(file)) {
  console.error(`${file} exists, and was left alone: new keys would lock out released apps.`);
  process.exit(1);
}

const { privateKey, publicKey, codeSecret } = makeKeys();
const settings = readFileSync(new URL('../.env.example', import.meta.url), 'utf8')
  .replace(/^ENTITLEMENT_PRIVATE_KEY=/m, `# The app's public key: ${publicKey}\n$&${privateKey}`)
  .replace(/^CODE_SECRET=/m, `$&${codeSecret}`);
writeFileSync(file, settings, { flag: 'wx', mode: 0o600 });

console.log(`Wrote the secret keys to ${file}. Back it up, and add your store details to it.`);
console.log(`Build the app with:\nEXPO_PUBLIC_ENTITLEMENT_KEY=${publicKey}`);
