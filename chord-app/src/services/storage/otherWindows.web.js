/**
 * Tells of each key that another window writes, or gives null if any may have changed. Returns the
 * way to stop.
 */
export function onKeyChanged(listener) {
  const stopping = new AbortController();
  const { signal } = stopping;
  window.addEventListener('storage', ({ key }) => listener(key), { signal });
  // A page that comes back from the browser's history has missed the events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal });
  return () => stopping.abort();
}
