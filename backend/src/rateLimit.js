import { createHmac, randomBytes } from 'node:crypto';

import { getConnInfo } from '@hono/node-server/conninfo';

import { identifyClient } from './client.js';
import { Refusal } from './refusals.js';

const REQUESTS_PER_WINDOW = 30;
const WINDOW_MS = 60000;

const openWindow = () => ({
  endsAtMs: Date.now() + WINDOW_MS,
  salt: randomBytes(16),
  counts: new Map(),
  logged: new Set(),
});

// Once a window, so that a flood of requests cannot become a flood of lines.
function logRefusal({ logged }, doubt) {
  const line = ['429 A client is over the limit', doubt].filter(Boolean).join(': ');
  if (!logged.has(line)) console.error(line);
  logged.add(line);
}

/** Counts requests under a salted hash of the address. Each window drops the last one's salt. */
export function rateLimit(trustedProxies) {
  let current = openWindow();
  return (context, next) => {
    if (Date.now() >= current.endsAtMs) current = openWindow();
    const peer = getConnInfo(context).remote.address ?? '';
    const forwardedFor = context.req.header('X-Forwarded-For');
    const { id, doubt } = identifyClient(peer, forwardedFor, trustedProxies);
    const client = createHmac('sha256', current.salt).update(id).digest('base64');
    const count = (current.counts.get(client) ?? 0) + 1;
    current.counts.set(client, count);
    if (count <= REQUESTS_PER_WINDOW) return next();
    logRefusal(current, doubt);
    context.header('Retry-After', String(Math.ceil((current.endsAtMs - Date.now()) / 1000)));
    throw new Refusal(429, 'Too many requests');
  };
}
