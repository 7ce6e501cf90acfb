import { createHmac, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';

import { Refusal } from './refusals.js';

const REQUESTS_PER_WINDOW = 30;
const WINDOW_MS = 60000;

// Each proxy appends the address that it saw. Read from the right, the first one that is not a
// proxy of ours is the client, and everything to its left is only the client's own claim.
function clientAddress(context, trustedProxies) {
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded.map((hop) => hop.trim()), getConnInfo(context).remote.address ?? ''];
  const isProxy = (hop) => isIP(hop) && trustedProxies.check(hop, `ipv${isIP(hop)}`);
  return hops.findLast((hop) => !isProxy(hop)) ?? hops.at(-1);
}

function openWindow() {
  return { endsAtMs: Date.now() + WINDOW_MS, salt: randomBytes(16), counts: new Map() };
}

/** Counts requests under a salted hash of the address. Each window drops the last one's salt. */
export function rateLimit(trustedProxies) {
  let current = openWindow();
  return (context, next) => {
    if (Date.now() >= current.endsAtMs) current = openWindow();
    const address = clientAddress(context, trustedProxies);
    const client = createHmac('sha256', current.salt).update(address).digest('base64');
    const count = (current.counts.get(client) ?? 0) + 1;
    current.counts.set(client, count);
    if (count <= REQUESTS_PER_WINDOW) return next();
    context.header('Retry-After', String(Math.ceil((current.endsAtMs - Date.now()) / 1000)));
    throw new Refusal(429, 'Too many requests');
  };
}
