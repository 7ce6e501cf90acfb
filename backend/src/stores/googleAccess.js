import { SignJWT } from 'jose';

import { storeUnavailable } from '../refusals.js';
import { askStore } from './askStore.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEW_EARLY_SEC = 60;

async function requestAccess({ email, key, tokenUrl }, signal) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(key);
  const form = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
  const { status, body } = await askStore('Google', tokenUrl, {
    method: 'POST',
    body: form,
    signal,
  });
  if (!body.access_token) throw storeUnavailable(`Google's sign-in answered ${status}`);
  const renewAtMs = Date.now() + (body.expires_in - RENEW_EARLY_SEC) * 1000;
  return { token: body.access_token, renewAtMs };
}

/** A service account's access token, kept until it is about to expire or is refused. */
export function googleAccess(account) {
  let access = null;
  return {
    async token(signal) {
      if (!(Date.now() < access?.renewAtMs)) access = await requestAccess(account, signal);
      return access.token;
    },
    forget() {
      access = null;
    },
  };
}
