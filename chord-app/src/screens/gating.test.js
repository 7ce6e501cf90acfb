import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeShareSheet } from '../../testing/fakes/expoSharing';
import { asStored, SAVED_SONGS, VERSION_1 } from '../../testing/fixtures';
import { control, launchApp, litKeys, press, settle, textOf } from '../../testing/launchApp';
import { grantPro, revokePro } from '../../testing/pro';
import { NEEDS_PRO } from '../constants/gating';
import { DEFAULT_CHORD, exploreVoicings, parseChord } from '../engine';
import * as chords from '../stores/chordStore';
import { exportProgression } from '../stores/midiExport';
import * as progressions from '../stores/progressionsStore';
import { changeSettings } from '../stores/settingsStore';
import * as steps from '../stores/stepEdits';

const ID = 'cadence';
const STEP = 'cadence1';
const DESIGNER = ['Progressions', 'Cadence'];
const SHEET = [...DESIGNER, 'Dm7, 4 beats, bar 1'];
const BY_HAND = { chord: DEFAULT_CHORD, notes: [48, 64, 67] };

const row = (index, chord = DEFAULT_CHORD, options = {}) => exploreVoicings(chord, options)[index];
const typed = (symbol) => () => chords.typeChord(parseChord(symbol));
const edit = (changes) => () => chords.changeChord(changes);

// For each entry of the gating table: the taps that reach its controls, and its store actions.
const WALK = {
  quality: { taps: [['m7'], ['More', '7sus4']], actions: [edit({ quality: '5' }), typed('C7')] },
  inversion: { taps: [['1st']], actions: [edit({ inversion: 2 }), typed('C/E')] },
  extensions: { taps: [['13']], actions: [edit({ extensions: [11] }), typed('Cadd9')] },
  alterations: { taps: [['♭5']], actions: [edit({ alterations: ['#11'] }), typed('Cm#5')] },
  octaveShift: {
    taps: [['Increase: Octave']],
    actions: [() => chords.shiftChord(-1)],
  },
  spread: {
    taps: [['Drop 2']],
    actions: [
      edit({ spread: 'open' }),
      () => chords.pickVoicing(row(0, { ...DEFAULT_CHORD, spread: 'drop3' }), 'standard'),
    ],
  },
  bass: { taps: [['More', 'F♯']], actions: [edit({ bass: 2 }), typed('C/Bb')] },
  omit: { taps: [], actions: [typed('C(no5)')] },
  voicingRank: { taps: [], actions: [() => chords.pickVoicing(row(3), 'standard')] },
  family: {
    taps: [['Explorer', 'Two hands']],
    actions: [
      () => chords.chooseFamily('compact'),
      () => chords.pickVoicing(row(0, DEFAULT_CHORD, { family: 'twoHand' }), 'twoHand'),
    ],
  },
  reach: { taps: [['Settings', 'Tenth']], actions: [() => changeSettings({ reach: 'octave' })] },
  topNote: { taps: [['Explorer', 'Top note']], actions: [() => chords.chooseTopNote(72)] },
  editNotes: { taps: [], actions: [() => chords.setNotes(BY_HAND)] },
  // It has no action: what it hides is tested below.
  handsAndDegrees: { taps: [], actions: [] },
  editProgressions: {
    taps: [
      ['Progressions', 'New'],
      ['Progressions', 'Duplicate: Cadence'],
      [...DESIGNER, 'Solo'],
      [...DESIGNER, 'Voicing', 'Rich'],
      [...DESIGNER, 'Voicing', '+1'],
      [...DESIGNER, 'Voicing', 'Play the bass'],
      [...DESIGNER, 'Voicing', 'Bass on its own MIDI track'],
      [...DESIGNER, 'Rhythm', 'Waltz'],
      [...DESIGNER, 'Loop'],
      [...DESIGNER, 'Rhythm', 'Increase: Tempo'],
      [...DESIGNER, 'Increase: Key'],
      [...SHEET, 'Move later'],
      [...SHEET, 'Increase: Length in beats'],
      [...SHEET, 'Delete'],
    ],
    actions: [
      () => progressions.createProgression(),
      () => progressions.renameProgression(ID, 'Other'),
      () => progressions.duplicateProgression(ID),
      () => progressions.changeProgression(ID, { swing: 50 }),
      () => progressions.deleteProgression('waltz'),
      () => steps.addCurrentChord(ID),
      () => steps.addChart(ID, 'C'),
      () => steps.transposeProgression(ID, 1),
      () => steps.changeStep(ID, STEP, { durationBeats: 1 }),
      () => steps.changeStepChord(ID, STEP, { quality: 'maj' }),
      () => steps.shiftStep(ID, STEP, 1),
      () => steps.unpinStep(ID, STEP),
      () => steps.pinStep(ID, STEP, row(0)),
      () => steps.setTopNote(ID, STEP, 72),
      () => steps.setStepNotes(ID, STEP, BY_HAND),
      () => steps.typeStepChord(ID, STEP, parseChord('F')),
      () => progressions.undo(ID),
      () => progressions.redo(ID),
      () => progressions.choosePreset(ID, 'jazz'),
      () => steps.moveStep(ID, 0, 1),
      () => steps.deleteStep(ID, STEP),
    ],
  },
  exportMidi: { taps: [[...DESIGNER, 'Export MIDI']], actions: [() => exportProgression(ID)] },
};

const everything = async () => ({
  stored: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  chosen: chords.useChordStore.getState(),
  exports: fakeShareSheet.offers.length,
});
const upgradeIsOpen = () => screen.queryByText('Upgrade to Pro') !== null;

/** Shows that an attempt is refused to a free user, and works once they have Pro. */
async function expectGated(attempt) {
  const before = await everything();
  await attempt();
  expect([upgradeIsOpen(), await everything()]).toEqual([true, before]);
  await press('Close');
  await act(grantPro);
  await attempt();
  expect(upgradeIsOpen()).toBe(false);
  expect(await everything()).not.toEqual(before);
}

beforeEach(() => NetInfo.refresh.mockResolvedValue({ isConnected: true }));

test('the walk covers the whole table', () => {
  expect(Object.keys(WALK)).toEqual(Object.keys(NEEDS_PRO));
});

describe.each(Object.entries(WALK))('%s', (_, { taps, actions }) => {
  for (const names of taps) {
    test(`is locked at ${names.join(' › ')}`, async () => {
      await launchApp({ storage: SAVED_SONGS });
      await press(...names.slice(0, -1));
      expect(control(names.at(-1))).toHaveAccessibleName(/needs Pro$/);
      await expectGated(() => press(names.at(-1)));
    });
  }

  if (actions.length === 0) return;
  test('is refused by each store action', async () => {
    await launchApp({ storage: SAVED_SONGS });
    await act(() => progressions.openProgression(ID));
    for (const action of actions) {
      act(() => changeSettings({ lastChord: DEFAULT_CHORD }));
      await act(revokePro);
      await expectGated(async () => {
        await act(async () => action());
        await settle();
      });
    }
  });
});

test.each(['Notes', 'Melody'])('a key in the sheet’s %s is refused', async (tab) => {
  await launchApp({ storage: SAVED_SONGS });
  await press(...SHEET, tab);
  await expectGated(async () => {
    fireEvent(control('E5'), 'accessibilityTap');
    await settle();
  });
});

test('the sheet shows a free user only the voicing in use, and will not pin it', async () => {
  await launchApp({ storage: SAVED_SONGS });
  await press(...SHEET, 'Voicing');
  expect(screen.getAllByTestId('voicing')).toHaveLength(1);
  await expectGated(async () => {
    fireEvent.press(screen.getByRole('button', { name: /In use/ }));
    await settle();
  });
});

test('the Explorer holds only three real rows, and the rest open Upgrade', async () => {
  await launchApp();
  await press('Explorer');
  expect(screen.getAllByTestId('voicing')).toHaveLength(3);
  expect(screen.queryByText('C4 G4 C5 E5', { includeHiddenElements: true })).toBeNull();
  await press('Voicing 4: unlock with Pro');
  expect(upgradeIsOpen()).toBe(true);
  await press('Close');
  await act(grantPro);
  expect(screen.getByText('C4 G4 C5 E5')).toBeOnTheScreen();
});

test('hands and degrees show only with Pro', async () => {
  const marks = () =>
    ['RH', 'R'].map((text) => screen.queryAllByText(text, { includeHiddenElements: true }).length);
  await launchApp();
  expect(marks()).toEqual([0, 0]);
  await act(grantPro);
  expect(marks()).toEqual([1, 1]);
});

test('a stored Pro chord shows as its triad, and is still there when Pro returns', async () => {
  await launchApp({ storage: asStored({ settings: { ...VERSION_1.settings, language: 'en' } }) });
  expect(textOf('symbol')).toEqual(['A♭m']);
  await act(grantPro);
  expect(textOf('symbol')).toEqual(['A♭m9']);
});

test('a Pro voicing that was in use goes when Pro does', async () => {
  await launchApp({ pro: true });
  await press('Explorer', 'Use C G C E');
  await act(revokePro);
  expect(litKeys()).toEqual([60, 64, 67]);
});

test.each([
  [['Add to progression']],
  [['Edit notes']],
  [['Progressions', 'Rename: Cadence']],
  [['Progressions', 'Delete: Cadence']],
  [[...DESIGNER, 'Add chord']],
])('%j opens Upgrade in place of its own screen', async (names) => {
  await launchApp({ storage: SAVED_SONGS });
  await press(...names);
  expect([upgradeIsOpen(), screen.queryByText('Cancel')]).toEqual([true, null]);
});
