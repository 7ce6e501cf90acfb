import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { parseMidi } from 'midi-file';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fakeAudio } from '../../testing/fakes/expoAudio';
import { fakeShareSheet } from '../../testing/fakes/expoSharing';
import { SAVED_SONGS } from '../../testing/fixtures';
import { launchApp, litKeys, press, settle, textOf, type } from '../../testing/launchApp';
import i18n from '../locales/i18n';

const G7_CARD = 'G7, 4 beats, bar 2, moves 10 semitones';

const chartField = () => screen.getByPlaceholderText('Dm7 G7 | Cmaj7');
const storedLengths = async () =>
  JSON.parse(await AsyncStorage.getItem('steps:cadence')).steps.map((step) => step.durationBeats);

async function typeChart(chart) {
  await press('Type chords');
  fireEvent.changeText(chartField(), chart);
}

beforeEach(async () => {
  await launchApp({ pro: true, storage: SAVED_SONGS });
  await press('Progressions', 'Cadence');
});

test('adds chords from the Builder and from typed text', async () => {
  await press('Add chord', 'A', 'min', 'Add to progression');
  await typeChart('f g7 | %');
  await press('Add');
  expect(textOf('card-symbol').slice(0, 6)).toEqual(['Dm7', 'G7', 'Cmaj7', 'Am', 'F', 'G7']);
  expect(await storedLengths()).toEqual([4, 4, 4, 4, 2, 2, 2, 2]);
});

test('a pasted sheet shows what it will add, and Cancel keeps the text', async () => {
  await typeChart('[Verse]\nH7 C9b9 e\nHello there');
  await press('Add');
  expect(screen.getByTestId('preview')).toHaveTextContent(
    /^Not readLine 2: “C9b9” cannot have both 9 and ♭9.Read in German.*B7\s\| Em.*Hello there$/
  );
  await press('Cancel');
  expect(textOf('card-symbol')).toEqual(['Dm7', 'G7', 'Cmaj7']);
  expect(chartField()).toHaveDisplayValue(/Hello there/);
});

test('a rest has a card, and a sheet with only its length and place', async () => {
  await typeChart('N.C.');
  await press('Add', 'Rest, N.C., 4 beats, bar 4', 'Increase: Length in beats', 'Move earlier');
  expect(textOf('card-symbol')).toEqual(['Dm7', 'G7', 'N.C.', 'Cmaj7']);
  expect(screen.getByLabelText('Rest, N.C., 4.5 beats, bar 3')).toBeOnTheScreen();
  expect(screen.queryByText('Quality')).toBeNull();
});

test('the key control transposes every chord', async () => {
  await press('Increase: Key', 'Increase: Key', 'Increase: Key', 'Increase: Key');
  expect([textOf('key'), textOf('card-symbol')]).toEqual([['E'], ['F♯m7', 'B7', 'Emaj7']]);
});

test('a swipe up deletes a card, and Undo returns it to its place', async () => {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-1'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: -20 },
      { state: State.END, translationY: -80 },
    ])
  );
  await settle();
  expect(textOf('card-symbol')).toEqual(['Dm7', 'Cmaj7']);
  await press('Undo');
  expect(textOf('card-symbol')).toEqual(['Dm7', 'G7', 'Cmaj7']);
});

test('dropping a dragged card reorders the steps, with a light haptic', async () => {
  fireEvent(screen.getByTestId('timeline'), 'reorder', { from: 2, to: 0 });
  await settle();
  expect(textOf('card-symbol')).toEqual(['Cmaj7', 'Dm7', 'G7']);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('the sheet edits, moves and deletes a step', async () => {
  await press(G7_CARD, '♭9', 'Move earlier');
  expect(textOf('card-symbol')).toEqual(['G7(♭9)', 'Dm7', 'Cmaj7']);
  await type('Length in beats', '17');
  expect(screen.getByText('Use 0.5 to 16 beats, in steps of 0.5.')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.queryByTestId('step-sheet')).toBeNull();
  expect(textOf('card-symbol')).toEqual(['Dm7', 'Cmaj7']);
});

test('the playhead follows the sound, and leaving stops both', async () => {
  await press('Play progression');
  await settle(2400);
  expect(screen.getByTestId('card-playing')).toHaveAccessibleName(G7_CARD);
  expect(litKeys()).toEqual([55, 62, 65, 67, 71]);
  expect(fakeAudio.audiblePlayers()).toHaveLength(1);
  await press('Back');
  expect(fakeAudio.audiblePlayers()).toHaveLength(0);
});

test('export opens the share sheet, and says so if it cannot', async () => {
  await press('Export MIDI');
  const [{ fileName, bytes }] = fakeShareSheet.offers;
  const notes = parseMidi(bytes).tracks[1].filter(({ type: kind }) => kind === 'noteOn');
  expect(fileName).toBe('Cadence.mid');
  expect(notes.slice(0, 4).map((note) => note.noteNumber)).toEqual(litKeys());
  fakeShareSheet.isBroken = true;
  await press('Export MIDI');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('a failed write is shown, keeps the edit on screen, and can be tried again', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Rhythm', 'Waltz');
  expect(screen.getByText(/not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Waltz' })).toBeChecked();
  await press('Try again');
  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(JSON.parse(await AsyncStorage.getItem('steps:cadence')).progression.style).toBe('waltz');
});

test('trying Waltz loses no off-beat', async () => {
  await typeChart('C / / F / / / / |');
  await press('Add');
  expect(await storedLengths()).toEqual([4, 4, 4, 1.5, 2.5]);
  await press('Rhythm', 'Waltz');
  expect(await storedLengths()).toEqual([3, 3, 3, 1, 2]);
  await press('Block');
  expect(await storedLengths()).toEqual([4, 4, 4, 1.5, 2.5]);
});

test('five bars of a waltz on one chord become two steps in 4/4', async () => {
  await press('Rhythm', 'Waltz');
  await typeChart('C | / | / | / | / |');
  await press('Add', 'Rhythm', 'Block');
  expect(await storedLengths()).toEqual([4, 4, 4, 16, 4]);
});

test('a typing error goes with the next edit, and with a change of language', async () => {
  const error = () => screen.queryByText(/C9b9”|„C9b9/);
  await typeChart('C9b9');
  for (const change of [() => press('Loop'), () => act(() => i18n.changeLanguage('de'))]) {
    await press('Add');
    expect(error()).toBeOnTheScreen();
    await change();
    expect(error()).toBeNull();
  }
});

test('a screen reader steps through the overview', async () => {
  const overview = screen.getByTestId('overview');
  fireEvent(overview, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(overview).toHaveAccessibilityValue({ text: 'Bar 2' });
  expect(litKeys()).toEqual([55, 62, 65, 67, 71]);
});
