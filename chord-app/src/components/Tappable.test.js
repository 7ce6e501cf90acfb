import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { shieldTap } from '../stores/tapShield';
import Tappable from './Tappable';

const at = (pageX, pageY) => ({ nativeEvent: { changedTouches: [{ pageX, pageY }] } });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** How many of the presses arrive. As on a busy phone, all were aimed before anything redrew. */
function countPresses(onPress, ...events) {
  const counted = jest.fn(onPress);
  render(<Tappable onPress={counted} />);
  for (const event of events) fireEvent.press(screen.getByRole('button'), event);
  return counted.mock.calls.length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => wait(2000));

test('a double tap on a control that changes the scene is one press, for a moment', () => {
  expect(countPresses(shieldTap, at(100, 200), at(108, 195))).toBe(1);
  wait(400);
  expect(countPresses(shieldTap, at(100, 200))).toBe(1);
});

test('a quick tap elsewhere, or by a screen reader, is not lost', () => {
  expect(countPresses(shieldTap, at(100, 200), at(144, 200), { nativeEvent: {} })).toBe(3);
});

test('quick taps on a control that stays in place all count', () => {
  expect(countPresses(() => {}, at(100, 200), at(100, 200), at(100, 200))).toBe(3);
});

test('a change long after the last tap shields nothing', () => {
  countPresses(() => {}, at(100, 200));
  wait(2000);
  shieldTap();
  expect(countPresses(() => {}, at(100, 200))).toBe(1);
});
