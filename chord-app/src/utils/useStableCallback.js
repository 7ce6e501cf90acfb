import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest `callback`, so that memoised children stay put. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
