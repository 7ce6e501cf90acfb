import { existsSync } from 'node:fs';

import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';

try {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const { url, stop } = await startServer(readSettings(process.env));
  console.log(`Listening on ${url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
} catch (error) {
  console.error(`The backend cannot start.\n${error.message}`);
  process.exitCode = 1;
}
