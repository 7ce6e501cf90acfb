const developmentKey = require('./src/services/billing/developmentKey.json');

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function urlFault(url) {
  if (!url) return "is not set. It is the backend's address, such as https://pro.example.com";
  if (!URL.canParse(url)) return 'is not a URL';
  const { protocol, hostname } = new URL(url);
  const local = protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname);
  return protocol === 'https:' || local ? null : 'must start with https://';
}

function keyFault(key) {
  if (!key) return 'is not set. It is the public key that `npm run backend:keys` prints';
  if (!/^[0-9a-f]{64}$/.test(key)) return 'must be 64 lower-case hexadecimal digits';
  const published = Object.values(developmentKey).includes(key);
  return published ? 'is the development key, with which anyone can unlock Pro' : null;
}

const codesFault = (choice) =>
  !choice || ['shown', 'hidden'].includes(choice) ? null : 'must be `shown` or `hidden`';

const CHECKS = {
  EXPO_PUBLIC_BACKEND_URL: urlFault,
  EXPO_PUBLIC_ENTITLEMENT_KEY: keyFault,
  EXPO_PUBLIC_IOS_PURCHASE_CODES: codesFault,
};
const RELEASE_SETTINGS = Object.keys(CHECKS);

/** Throws unless the environment holds what a release needs in order to sell Pro. */
function checkReleaseSettings(environment) {
  const faults = Object.entries(CHECKS).flatMap(([name, findFault]) => {
    const fault = findFault(environment[name]);
    return fault ? [`${name} ${fault}.`] : [];
  });
  if (faults.length === 0) return;
  const advice = 'Set these in the environment or in chord-app/.env. See docs/releasing.md.';
  throw new Error(['Cannot make a release build.', ...faults, advice].join('\n'));
}

module.exports = { RELEASE_SETTINGS, checkReleaseSettings };
