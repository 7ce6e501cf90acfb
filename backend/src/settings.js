import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';

import * as v from 'valibot';

import { importPrivateKey } from './keys.js';

const STORE_TIMEOUT_MS = 8000;

const text = v.string();
const matching = (pattern, expected) => v.pipe(text, v.regex(pattern, `must be ${expected}`));
const hexKey = matching(/^[0-9a-f]{64}$/, '64 hexadecimal digits, from `npm run keys`');
const url = (fallback) => v.optional(v.pipe(text, v.url('must be a URL')), fallback);

// The message is ours, because a parser's own could quote a secret.
const readAs = (expected, read) =>
  v.pipe(
    text,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(dataset.value);
      } catch {
        addIssue({ message: `must be ${expected}` });
        return NEVER;
      }
    })
  );

const listOf = (commaSeparated) => commaSeparated.split(/[\s,]+/).filter(Boolean);

function readProxies(list) {
  const proxies = new BlockList();
  if (list === 'none') return proxies;
  const ranges = v.parse(v.pipe(v.array(text), v.nonEmpty()), listOf(list));
  for (const [address, bits] of ranges.map((range) => range.split('/'))) {
    const [family, allBits] = isIPv6(address) ? ['ipv6', 128] : ['ipv4', 32];
    proxies.addSubnet(address, bits ? Number(bits) : allBits, family);
  }
  return proxies;
}

function readServiceAccount(file) {
  const fields = v.object({ client_email: text, private_key: text, token_uri: text });
  const account = v.parse(fields, JSON.parse(readFileSync(file, 'utf8')));
  return {
    email: account.client_email,
    key: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  };
}

const SERVER = {
  ENTITLEMENT_PRIVATE_KEY: v.pipe(hexKey, v.transform(importPrivateKey)),
  CODE_SECRET: hexKey,
  PRO_PRICE: v.optional(matching(/^\d+(\.\d+)?$/, 'a number such as 4.99'), '4.99'),
  PRO_CURRENCY: v.optional(matching(/^[A-Z]{3}$/, 'a currency code such as USD'), 'USD'),
  HOST: v.optional(text, '127.0.0.1'),
  PORT: v.optional(v.pipe(matching(/^\d{1,5}$/, 'a port number'), v.transform(Number)), '8787'),
  ALLOWED_ORIGINS: v.optional(
    readAs('a list of URLs', (list) => listOf(list).map((origin) => new URL(origin).origin)),
    ''
  ),
  TRUSTED_PROXIES: readAs('a list of addresses or CIDR ranges, or `none`', readProxies),
};

// No default is safe: an unknown proxy makes all users one client, and a wrongly trusted one lets
// a client be many.
const PROXY_ADVICE =
  'Give the address of the proxy that appends clients to X-Forwarded-For, or `none`.';

const APPLE = {
  APPLE_BUNDLE_ID: text,
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: readAs('the path of a .p8 key', (file) => createPrivateKey(readFileSync(file))),
  APPLE_ROOT_FILE: readAs(
    'the path of a certificate',
    (file) => new X509Certificate(readFileSync(file))
  ),
  APPLE_PRODUCTION_URL: url('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: url('https://api.storekit-sandbox.apple.com'),
};

const GOOGLE = {
  GOOGLE_PACKAGE_NAME: text,
  GOOGLE_SERVICE_ACCOUNT_FILE: readAs("the path of a service account's key", readServiceAccount),
  GOOGLE_API_URL: url('https://androidpublisher.googleapis.com'),
};

function parseEnvironment(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const stores = [APPLE, GOOGLE].filter((store) => Object.keys(store).some((key) => key in given));
  const schema = v.object(Object.assign({}, SERVER, ...stores), 'is not set');
  const { output, issues = [] } = v.safeParse(schema, given);
  const faults = issues.map((issue) => {
    const name = v.getDotPath(issue);
    return `${name} ${issue.message}.${name === 'TRUSTED_PROXIES' ? ` ${PROXY_ADVICE}` : ''}`;
  });
  if (stores.length === 0) faults.push('No store is set up: give the APPLE_ or GOOGLE_ settings.');
  if (faults.length > 0) {
    throw new Error([...faults, '`npm run keys` writes a .env file to fill in.'].join('\n'));
  }
  return output;
}

/** The backend's settings, from environment variables. Throws one error that lists every fault. */
export function readSettings(environment) {
  const env = parseEnvironment(environment);
  return {
    host: env.HOST,
    port: env.PORT,
    privateKey: env.ENTITLEMENT_PRIVATE_KEY,
    price: { price: env.PRO_PRICE, currency: env.PRO_CURRENCY },
    allowedOrigins: env.ALLOWED_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    storeTimeoutMs: STORE_TIMEOUT_MS,
    apple: env.APPLE_BUNDLE_ID && {
      bundleId: env.APPLE_BUNDLE_ID,
      issuerId: env.APPLE_ISSUER_ID,
      keyId: env.APPLE_KEY_ID,
      key: env.APPLE_KEY_FILE,
      root: env.APPLE_ROOT_FILE,
      urls: { Production: env.APPLE_PRODUCTION_URL, Sandbox: env.APPLE_SANDBOX_URL },
      codeSecret: env.CODE_SECRET,
    },
    google: env.GOOGLE_PACKAGE_NAME && {
      packageName: env.GOOGLE_PACKAGE_NAME,
      account: env.GOOGLE_SERVICE_ACCOUNT_FILE,
      url: env.GOOGLE_API_URL,
    },
  };
}
