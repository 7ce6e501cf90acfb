import { storeUnavailable } from '../refusals.js';

/** One request to a store, giving `{ status, body }`. The body is `{}` unless it was JSON. */
export async function askStore(name, url, options) {
  try {
    const response = await fetch(url, { ...options, redirect: 'error' });
    const body = await response.json().catch(() => options.signal.throwIfAborted());
    return { status: response.status, body: body ?? {} };
  } catch {
    throw storeUnavailable(`${name} did not answer`);
  }
}
