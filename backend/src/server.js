import { once } from 'node:events';
import { isIPv6 } from 'node:net';

import { serve } from '@hono/node-server';

import { createApp } from './app.js';

// The app gives up after 10 s, so a slower sender is only holding a connection open.
const SERVER_OPTIONS = { requestTimeout: 10000, connectionsCheckingInterval: 1000 };

/** Resolves once listening. `stop` lets requests in flight finish. */
export async function startServer(settings) {
  const { host, port } = settings;
  const { fetch } = createApp(settings);
  const server = serve({ fetch, hostname: host, port, serverOptions: SERVER_OPTIONS });
  await once(server, 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
