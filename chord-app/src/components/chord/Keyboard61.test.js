import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { grantPro, revokePro } from '../../../testing/pro';
import { homeVoicing, LOWEST_NOTE, parseChord } from '../../engine';
import SoundService from '../../services/sound/SoundService';
import { useSettingsStore } from '../../stores/settingsStore';
import { keyBox, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import Keyboard61 from './Keyboard61';

jest.mock('../../services/sound/SoundService', () => ({
  playKey: jest.fn(),
  dampKey: jest.fn(),
  prepareKeys: jest.fn(),
}));

const HIDDEN = { includeHiddenElements: true };
const chord = parseChord('C7');
const voicing = homeVoicing(chord);
const onKey = jest.fn();

const show = (keyboard) => render(keyboard, { wrapper: NavigationContainer });
const drawn = (id) => screen.queryAllByTestId(id, HIDDEN);
const textsOf = (id) => drawn(id).map(({ props }) => props.children.replaceAll('\n', ''));
const notesOf = (mock) => mock.mock.calls.flat();
const scroller = () => screen.UNSAFE_getByType(ScrollView);

/** Sends one finger's event at a key's foot. The keyboard lies at 40, 500 on the page. */
function touch(type, identifier, note, changes) {
  const keyWidth = scroller().props.children.props.style.width / WHITE_KEY_COUNT;
  const { black, centre } = keyBox(note, LOWEST_NOTE);
  const [locationX, locationY] = [centre * keyWidth, black ? 30 : 80];
  const [pageX, pageY] = [locationX + 40, locationY + 500];
  const changedTouches = [{ identifier, locationX, locationY, pageX, pageY, ...changes }];
  fireEvent(screen.getByTestId('keys'), `touch${type}`, { nativeEvent: { changedTouches } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  useSettingsStore.setState({ showKeyLabels: true });
  await grantPro();
});

describe('fingers', () => {
  beforeEach(() => show(<Keyboard61 chord={chord} voicing={voicing} onKey={onKey} />));

  test('five sound as they land, and each is a tap as it lifts', () => {
    const notes = [60, 63, 65, 66, 71];
    notes.forEach((note, id) => touch('Start', id, note));
    expect([notesOf(SoundService.playKey), notesOf(onKey)]).toEqual([notes, []]);
    expect([drawn(/^held-/).length, scroller().props.scrollEnabled]).toEqual([5, false]);
    notes.forEach((note, id) => touch('End', id, note));
    expect([notesOf(onKey), notesOf(SoundService.dampKey)]).toEqual([notes, []]);
    expect([drawn(/^held-/).length, scroller().props.scrollEnabled]).toEqual([0, true]);
  });

  test('in legato, the stale location that Android gives a finger is not believed', () => {
    touch('Start', 0, 60);
    touch('Start', 1, 62);
    touch('End', 0, 60);
    touch('Start', 0, 64, { locationX: 5 });
    expect(notesOf(SoundService.playKey)).toEqual([60, 62, 64]);
  });

  test.each([
    ['Android cancels the touch', () => touch('Cancel', 0, 64)],
    ['iOS only begins to drag', () => fireEvent(scroller(), 'scrollBeginDrag')],
  ])('a swipe is damped and is no tap when %s', (_, beginScroll) => {
    touch('Start', 0, 64);
    beginScroll();
    touch('End', 0, 64);
    expect([notesOf(SoundService.dampKey), notesOf(onKey)]).toEqual([[64], []]);
    expect(drawn(/^held-/)).toEqual([]);
  });

  test('one that lifts from another key is no tap', () => {
    touch('Start', 0, 64);
    touch('End', 0, 65);
    expect(onKey).not.toHaveBeenCalled();
  });
});

test('a screen reader reaches all 61 keys, and can play and choose one', () => {
  show(<Keyboard61 chord={chord} voicing={voicing} markedNote={64} onKey={onKey} />);
  expect(screen.getAllByRole('button')).toHaveLength(61);
  fireEvent(screen.getByLabelText('E4, chord tone, right hand, selected'), 'accessibilityTap');
  fireEvent(screen.getByLabelText('C2'), 'accessibilityAction');
  expect([notesOf(SoundService.playKey), notesOf(onKey)]).toEqual([
    [64, 36],
    [64, 36],
  ]);
});

test('degrees and hands need Pro, and degrees never stand among letters', async () => {
  show(<Keyboard61 chord={chord} voicing={voicing} />);
  const shown = () => [textsOf(/^label-/), drawn('letters').length, drawn(/-hand$/).length];
  expect(shown()).toEqual([['R', '3', '5', '♭7'], 0, 1]);
  await act(revokePro);
  expect(shown()).toEqual([['C', 'E', 'G', 'B♭'], 1, 0]);
  expect(screen.queryAllByLabelText(/hand/)).toEqual([]);
});

test('the lit keys are made ready to sound', () => {
  show(<Keyboard61 chord={chord} voicing={voicing} />);
  expect(SoundService.prepareKeys).toHaveBeenLastCalledWith([60, 64, 67, 70]);
});

test('with labels off, only the C markers stay', () => {
  useSettingsStore.setState({ showKeyLabels: false });
  show(<Keyboard61 chord={chord} voicing={voicing} />);
  expect(drawn(/^label-|letters/)).toEqual([]);
  expect(textsOf('octave-mark')).toEqual(['C2', 'C3', 'C4', 'C5', 'C6', 'C7']);
});

test('it draws with nothing, and with notes in one hand that have no chord or bass', () => {
  show(<Keyboard61 />);
  expect([drawn(/-lit$/).length, drawn('letters').length]).toEqual([0, 1]);
  const notes = [52, 58];
  screen.rerender(
    <Keyboard61 voicing={{ notes, bass: null, hands: { left: notes, right: [] } }} />
  );
  expect([drawn(/-lit$/).length, textsOf(/^label-/), drawn('bass-mark')]).toEqual([
    2,
    ['E', 'B♭'],
    [],
  ]);
  expect(screen.getByLabelText('E3, chord tone, left hand')).toBeTruthy();
});

test('it keeps its direction in a right-to-left layout', () => {
  show(<Keyboard61 />);
  expect(screen.getByLabelText('Keyboard')).toHaveStyle({ direction: 'ltr' });
});
