import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backendFor } from '../testing/testBackend.js';

const BEHIND_PROXY = { environment: { TRUSTED_PROXIES: '127.0.0.0/8, ::1' } };

function frozenBackend(t, options) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  return backendFor(t, options);
}

/** How many of 32 requests are refused. All come from this machine; only the header differs. */
async function flood(url, forwardedFor) {
  let refused = 0;
  for (let index = 0; index < 32; index += 1) {
    const headers = forwardedFor && { 'X-Forwarded-For': forwardedFor(index) };
    const response = await fetch(`${url}/pro/price`, { headers });
    await response.arrayBuffer();
    if (response.status === 429) refused += 1;
  }
  return refused;
}

test('a client gets 30 requests a minute, and the log says once that it had more', async (t) => {
  const { url, logged } = await frozenBackend(t);
  assert.equal(await flood(url), 2);
  t.mock.timers.tick(45000);
  assert.equal((await fetch(`${url}/pro/price`)).headers.get('Retry-After'), '15');
  t.mock.timers.tick(15000);
  assert.equal((await fetch(`${url}/pro/price`)).status, 200);
  assert.deepEqual(logged(), ['429 A client is over the limit']);
});

test("only a trusted proxy's word counts, and the log points to one that is not", async (t) => {
  const { url, logged } = await frozenBackend(t);
  assert.equal(await flood(url, (index) => `203.0.113.${index}`), 2);
  assert.match(logged().join(), /^429 .* not in TRUSTED_PROXIES$/);
});

const FLOODS = {
  'many users': [(index) => `203.0.113.${index}`, 0],
  'many users, with ports': [(index) => `203.0.113.${index}:4000`, 0],
  'many users, as mapped addresses': [(index) => `::ffff:203.0.113.${index}`, 0],
  'many users, through two proxies': [(index) => `203.0.113.${index}, 127.0.0.2:4000`, 0],
  'many IPv6 networks': [(index) => `2001:db8:0:${index}::1`, 0],
  'one user who claims to be many': [(index) => `203.0.113.${index}, 198.51.100.7`, 2],
  'one user on many ports': [(index) => `203.0.113.7:${4000 + index}`, 2],
  'one IPv6 user on many ports': [(index) => `[2001:db8::7]:${4000 + index}`, 2],
  'one IPv6 network': [(index) => `2001:DB8::${index}:0:0:1`, 2],
  'names in place of addresses': [(index) => `203.0.113.${index}, _hidden${index}`, 2],
};
for (const [name, [forwardedFor, refused]] of Object.entries(FLOODS)) {
  test(`behind a proxy, ${refused} of 32 requests are refused for ${name}`, async (t) => {
    const { url } = await frozenBackend(t, BEHIND_PROXY);
    assert.equal(await flood(url, forwardedFor), refused);
  });
}

test('a proxy that names no client is pointed out in the log', async (t) => {
  const { url, logged } = await frozenBackend(t, BEHIND_PROXY);
  await flood(url);
  assert.match(logged().join(), /^429 .* must append the client to X-Forwarded-For$/);
});
