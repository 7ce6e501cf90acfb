import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { fakeAudio } from '../../testing/fakes/expoAudio';
import { control, launchApp, litKeys, press, settle, textOf, type } from '../../testing/launchApp';

test('opens on C major, and builds and plays E minor', async () => {
  await launchApp();
  expect(textOf('symbol')).toEqual(['C']);
  await press('E', 'min');
  expect([textOf('symbol'), litKeys()]).toEqual([['Em'], [64, 67, 71]]);
  expect(fakeAudio.audiblePlayers()).toHaveLength(0);
  await press('Play');
  expect(fakeAudio.audiblePlayers()).toHaveLength(1);
});

test('a key sounds with a light haptic', async () => {
  await launchApp();
  fireEvent(control('A4'), 'accessibilityTap');
  await settle(100);
  expect(fakeAudio.audiblePlayers()).toHaveLength(1);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('with Pro, alters, inverts and shifts a chord up to the end of the keyboard', async () => {
  await launchApp({ pro: true });
  await press('7', '♯9');
  expect(screen.getByTestId('notes')).toHaveTextContent('C E G B♭ D♯');
  expect(control('9')).toBeDisabled();
  await type('Type a chord', ' f# ');
  await press('1st', 'Increase: Octave', 'Increase: Octave');
  expect(litKeys()).toEqual([82, 85, 90]);
  expect(screen.getByText('That octave is out of range')).toBeOnTheScreen();
});

test('a symbol that cannot be read is named, and stays', async () => {
  await launchApp();
  await type('Type a chord', 'Cxyz');
  expect(screen.getByText('Cannot read “xyz” in “Cxyz”.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cxyz')).toBeOnTheScreen();
});

test('Use brings an Explorer row back to the Builder', async () => {
  await launchApp({ pro: true });
  await press('7', 'Explore voicings', 'Shell', 'Use C B♭ E');
  expect(screen.getByLabelText('Type a chord')).toBeOnTheScreen();
  expect(litKeys()).toEqual([48, 58, 64]);
});

test('a session that will not start shows the banner, and the visuals go on', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp();
  fakeAudio.refusesSession = true;
  await press('Play', 'D');
  expect(screen.getByText('Sound unavailable')).toBeOnTheScreen();
  expect(litKeys()).toEqual([62, 66, 69]);
  expect(warn).toHaveBeenCalledTimes(1);
  fakeAudio.refusesSession = false;
});

test('root position, or a plain symbol, takes a slash bass away', async () => {
  await launchApp({ pro: true });
  for (const undo of [() => press('Root'), () => type('Type a chord', 'C')]) {
    await type('Type a chord', 'C/Bb');
    expect(litKeys()).toEqual([58, 60, 64, 67]);
    await undo();
    expect(textOf('symbol')).toEqual(['C']);
  }
});

test('two taps on a tone undo each other, even before the chips have redrawn', async () => {
  await launchApp({ pro: true });
  const nine = control('9');
  await act(async () => [1, 2].forEach(() => fireEvent.press(nine)));
  expect(textOf('symbol')).toEqual(['C']);
});

describe('editing notes', () => {
  const tapKeys = (...notes) =>
    act(async () => {
      const keys = notes.map((note) => screen.getAllByTestId(new RegExp(`^key-${note}`))[0]);
      keys.forEach((key) => fireEvent(key, 'accessibilityTap'));
    });
  beforeEach(async () => {
    await launchApp({ pro: true });
    await press('Edit notes');
  });

  test('counts every key that is tapped between two renders, and sounds the chord', async () => {
    await tapKeys(60, 64, 67, 62, 65, 69, 72);
    await settle(100);
    expect([textOf('symbol'), litKeys()]).toEqual([['Dm7'], [62, 65, 69, 72]]);
    expect(fakeAudio.audiblePlayers().length).toBeGreaterThan(0);
  });

  test('stops at ten notes, and at the end of the keyboard', async () => {
    await tapKeys(72, 74, 76, 77, 79, 81, 95, 96);
    expect([litKeys().length, litKeys().at(-1)]).toEqual([10, 95]);
    expect(screen.getByText('Two hands hold at most 10 notes')).toBeOnTheScreen();
    expect(control('Move the note up an octave')).toBeDisabled();
  });

  test('ends when a symbol is typed, even the one that was cleared', async () => {
    await press('Clear');
    await type('Type a chord', 'C');
    expect([textOf('symbol'), litKeys()]).toEqual([['C'], [60, 64, 67]]);
  });
});
