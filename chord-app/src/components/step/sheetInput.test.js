import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { SAVED_SONGS } from '../../../testing/fixtures';
import { launchApp, press } from '../../../testing/launchApp';

const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 308, width: 320, height: 260 } };

test('the sheet knows of its fields, and gives them the room while a keyboard is up', async () => {
  await launchApp({ pro: true, storage: SAVED_SONGS });
  await press('Progressions', 'Cadence', 'Dm7, 4 beats, bar 1');
  expect(screen.UNSAFE_getAllByType(BottomSheetTextInput.type)).toHaveLength(2);

  const others = () =>
    ['Keyboard', 'Next chord'].flatMap((name) => screen.queryAllByLabelText(name));
  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD));
  expect(others()).toHaveLength(0);
  expect(screen.getByLabelText('Length in beats')).toBeOnTheScreen();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD));
  expect(others()).toHaveLength(2);
});
