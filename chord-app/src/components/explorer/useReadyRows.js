import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { prepareChords } from '../../stores/playbackStore';
import { useStableCallback } from '../../utils/useStableCallback';

const prepare = (rows, indexes) =>
  prepareChords(indexes.filter((index) => index in rows).map((index) => rows[index].voicing.notes));

/** Keeps the `rows` in view ready to sound. Gives the list's `onViewableItemsChanged`. */
export function useReadyRows(rows) {
  const inView = useRef([]);
  // New rows in the same places are no change to the list, so it would not report them.
  useFocusEffect(useCallback(() => prepare(rows, inView.current), [rows]));
  return useStableCallback(({ viewableItems }) => {
    inView.current = viewableItems.map(({ index }) => index);
    prepare(rows, inView.current);
  });
}
