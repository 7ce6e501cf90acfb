import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakePicker } from '../../testing/fakes/expoFileSystem';
import { sharedText } from '../../testing/fakes/expoSharing';
import { SAVED_SONGS } from '../../testing/fixtures';
import { control, launchApp, press, settle, type } from '../../testing/launchApp';

const cards = () => screen.queryAllByTestId('progression');

test('a free user backs up, and restores on an empty phone', async () => {
  await launchApp({ storage: SAVED_SONGS });
  await press('Progressions');
  expect(screen.getByText(/only on this device\. No backup yet/)).toBeOnTheScreen();
  await press('Settings', 'Back up', 'Progressions');
  expect(screen.getByText(/Last backup: \w+ \d+, \d{4}$/)).toBeOnTheScreen();

  screen.unmount();
  await launchApp();
  await press('Settings', 'Restore from a backup');
  expect(screen.queryByText(/restored|Restoring|Nothing was changed/)).toBeNull();
  fakePicker.content = sharedText().slice(0, 900);
  await press('Restore from a backup');
  expect(screen.getByText(/cut off or damaged/)).toBeOnTheScreen();
  fakePicker.content = sharedText();
  await press('Restore from a backup');
  expect(screen.getByText('2 progressions restored.')).toBeOnTheScreen();
  await press('Progressions');
  expect(cards()).toHaveLength(2);
});

test('a damaged progression has a card that deletes it, and a damaged list has no banner', async () => {
  await launchApp({
    pro: true,
    storage: { ...SAVED_SONGS, progressions: '{', 'steps:waltz': '{' },
  });
  await press('Progressions');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(cards()[1]).toHaveTextContent('ProgressionDamaged');
  await press('Delete: Progression', 'Delete');
  expect([cards().length, await AsyncStorage.getItem('steps:waltz')]).toEqual([1, null]);
});

test('an unsaved progression is marked until it is saved', async () => {
  await launchApp({ pro: true, storage: SAVED_SONGS });
  await press('Progressions');
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('disk is full')));
  await press('Duplicate: Cadence');
  AsyncStorage.setItem.mockImplementation(setItem);
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  await press('Try again');
  expect(screen.queryByText(/not saved/i)).toBeNull();
});

test('a zero-width name is refused', async () => {
  await launchApp({ pro: true, storage: SAVED_SONGS });
  await press('Progressions', 'Rename: Cadence');
  await type('Name', '\u200b');
  expect(screen.getByText('A name needs 1 to 60 characters.')).toBeOnTheScreen();
});

test('Undo takes back a whole slider drag, and Redo brings it again', async () => {
  await launchApp({ pro: true, storage: SAVED_SONGS });
  await press('Progressions', 'Cadence', 'Rhythm');
  expect(control('Undo last edit')).toBeDisabled();
  const slide = (event, value) =>
    act(() => fireEvent(screen.getByLabelText('Tempo'), event, value));
  slide('slidingStart', 100);
  [110, 125, 140].forEach((tempo) => slide('valueChange', tempo));
  slide('slidingComplete', 140);
  await settle();
  await press('Undo last edit');
  expect(screen.getAllByText('100 BPM')).not.toHaveLength(0);
  expect(control('Undo last edit')).toBeDisabled();
  await press('Redo');
  expect(screen.getAllByText('140 BPM')).not.toHaveLength(0);
});

test('settings that cannot be read are reported on the first screen', async () => {
  await launchApp({ storage: { settings: '{' } });
  await press('Replace');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(JSON.parse(await AsyncStorage.getItem('settings')).version).toBe(2);
});
