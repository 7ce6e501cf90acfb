import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';

/**
 * A store's server on loopback. `requests` lists what it was asked, and while `fault` is set, that
 * function may answer a request in the store's place.
 */
export async function startFakeServer(addRoutes) {
  const fake = { requests: [], fault: null };
  const app = new Hono().use(async (context, next) => {
    fake.requests.push(`${context.req.method} ${context.req.path}`);
    return (await fake.fault?.(context)) ?? next();
  });
  addRoutes(app, fake);
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return Object.assign(fake, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}

export const bearerOf = (context) => context.req.header('Authorization')?.replace('Bearer ', '');
