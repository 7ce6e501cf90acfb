import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** A value as its screen last saw it, so that a covered screen does not redraw for each change. */
export function useWhileFocused(value) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (focused && seen !== value) setSeen(value);
  return focused ? value : seen;
}
