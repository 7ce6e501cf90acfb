import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/**
 * A value as its screen last saw it, so that a covered screen does not redraw for each change.
 * With `catchUpMs`, it redraws in the background once the value has held still for that long.
 */
export function useWhileFocused(value, catchUpMs) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (focused && seen !== value) setSeen(value);
  useEffect(() => {
    if (!catchUpMs || seen === value) return;
    const timer = setTimeout(() => startTransition(() => setSeen(value)), catchUpMs);
    return () => clearTimeout(timer);
  }, [value, seen, catchUpMs]);
  return focused ? value : seen;
}
