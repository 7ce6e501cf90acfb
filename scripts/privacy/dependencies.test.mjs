import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../lib/expo.mjs';
import { nativePackages } from './nativePackages.mjs';

const LIST = 'scripts/privacy/reviewed-dependencies.json';

const readJson = (file) => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

function declaredIn(folder) {
  const { dependencies, optionalDependencies, peerDependencies } = readJson(
    `${folder}/package.json`
  );
  return Object.keys({ ...dependencies, ...optionalDependencies, ...peerDependencies });
}

const inUse = {
  app: [
    ...declaredIn('.'),
    ...declaredIn('chord-app'),
    ...Object.keys({ ...nativePackages('ios'), ...nativePackages('android') }),
  ],
  backend: declaredIn('backend'),
};

for (const [part, names] of Object.entries(inUse)) {
  const reviewed = readJson(LIST)[part];

  test(`every runtime dependency of the ${part} has been reviewed`, () => {
    const unreviewed = [...new Set(names)].filter((name) => !reviewed[name]);
    const advice = `Find out what ${unreviewed.join(', ')} sends and keeps, and note it in ${LIST}.`;
    assert.equal(unreviewed.length, 0, advice);
  });

  test(`the reviewed list names nothing that the ${part} has dropped`, () => {
    assert.deepEqual(
      Object.keys(reviewed).filter((name) => !names.includes(name)),
      []
    );
  });
}
