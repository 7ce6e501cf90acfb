import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { startFakeStores } from './fakeStores.js';

export async function postCode(url, purchaseCode) {
  const response = await fetch(`${url}/pro/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ purchaseCode }),
  });
  return { status: response.status, body: await response.json() };
}

/** The backend in this process, over fake stores. Stopping it twice does no harm. */
export async function startTestBackend({ keys, environment, settings } = {}) {
  const stores = await startFakeStores(keys);
  const start = async () =>
    startServer({ ...readSettings({ ...stores.environment, ...environment }), ...settings });
  const server = await start().catch((error) => stores.stop().then(() => Promise.reject(error)));
  return {
    ...stores,
    url: server.url,
    verify: (code) => postCode(server.url, code),
    stop: () => Promise.all([server.stop(), stores.stop()]),
  };
}

/** The same, stopped when the test ends, and with its log collected in place of being printed. */
export async function backendFor(test, options) {
  const backend = await startTestBackend(options);
  test.after(backend.stop);
  const { mock } = test.mock.method(console, 'error', () => {});
  return { ...backend, logged: () => mock.calls.map((call) => call.arguments.join(' ')) };
}
