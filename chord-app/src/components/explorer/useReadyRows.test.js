import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';

import { prepareChords } from '../../stores/playbackStore';
import { useReadyRows } from './useReadyRows';

jest.mock('../../stores/playbackStore', () => ({ prepareChords: jest.fn() }));

const rowsOf = (...notes) => notes.map((note) => ({ voicing: { notes: [note] } }));

test('the rows in view are made ready, and so are new rows that take their places', () => {
  const { result, rerender } = renderHook(useReadyRows, {
    initialProps: rowsOf(60, 61, 62),
    wrapper: NavigationContainer,
  });
  // The last is a locked row, which has no notes.
  result.current({ viewableItems: [{ index: 1 }, { index: 2 }, { index: 3 }] });
  expect(prepareChords).toHaveBeenLastCalledWith([[61], [62]]);
  rerender(rowsOf(70, 71));
  expect(prepareChords).toHaveBeenLastCalledWith([[71]]);
});
