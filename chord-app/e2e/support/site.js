import { createServer } from 'node:http';

import sirv from 'sirv';

import { TEST_PORT } from '../../../scripts/lib/testBuild.mjs';

export const WEB_ORIGIN = `http://127.0.0.1:${TEST_PORT}`;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

/** Serves a web build as plain static files. */
export function serve(folder) {
  const { hostname, port } = new URL(WEB_ORIGIN);
  return createServer(sirv(folder, { etag: true })).listen(Number(port), hostname);
}
