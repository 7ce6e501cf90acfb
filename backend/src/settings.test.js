import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startFakeStores } from '../testing/fakeStores.js';
import { readSettings } from './settings.js';

const { apple, environment, keys, stop } = await startFakeStores();
after(stop);

test('with nothing set, every missing setting is named at once', () => {
  assert.throws(
    () => readSettings({}),
    /ENTITLEMENT_PRIVATE_KEY is not set.\nCODE_SECRET is not set.\nTRUSTED_PROXIES is not set.*\nNo store is set up/
  );
});

test('one store is enough, and the defaults expose nothing', () => {
  const settings = readSettings({
    ENTITLEMENT_PRIVATE_KEY: keys.privateKey,
    CODE_SECRET: keys.codeSecret,
    TRUSTED_PROXIES: 'none',
    ...apple.settings,
  });
  assert.equal(settings.google, undefined);
  assert.equal(settings.host, '127.0.0.1');
  assert.deepEqual([settings.allowedOrigins, settings.trustedProxies.rules], [[], []]);
});

test('a faulty setting is named, and its value is not quoted', () => {
  const faults = {
    ENTITLEMENT_PRIVATE_KEY: keys.privateKey.slice(1),
    APPLE_KEY_FILE: environment.APPLE_ROOT_FILE,
    APPLE_ROOT_FILE: 'missing.cer',
    GOOGLE_SERVICE_ACCOUNT_FILE: environment.APPLE_KEY_FILE,
    PRO_PRICE: '4,99',
    PORT: 'eighty',
    ALLOWED_ORIGINS: 'chords.example.com',
    TRUSTED_PROXIES: 'my-proxy',
  };
  for (const [name, value] of Object.entries(faults)) {
    assert.throws(
      () => readSettings({ ...environment, [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
      name
    );
  }
});

test('it does not start until it is told about its proxy', () => {
  assert.throws(
    () => readSettings({ ...environment, TRUSTED_PROXIES: '' }),
    /TRUSTED_PROXIES is not set. Give the address of the proxy/
  );
  for (const TRUSTED_PROXIES of [' , ', 'none, 10.0.0.1', '10.0.0.0/x']) {
    assert.throws(() => readSettings({ ...environment, TRUSTED_PROXIES }), /TRUSTED_PROXIES must/);
  }
});

test('a store that is half set up stops the start', () => {
  assert.throws(
    () => readSettings({ ...environment, APPLE_KEY_ID: '' }),
    /APPLE_KEY_ID is not set/
  );
});
