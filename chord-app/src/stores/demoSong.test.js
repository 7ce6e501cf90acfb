import { movement } from '../engine';
import { demoSong } from './demoSong';

const travel = ({ voicings }) =>
  voicings.slice(1).reduce((sum, notes, index) => sum + movement(voicings[index], notes), 0);
const tonesOf = ({ voicings }) => voicings.map((notes) => new Set(notes.map((note) => note % 12)));

test("Upgrade's two takes have the same tones, and the led one moves far less", () => {
  const [before, after] = ['before', 'after'].map(demoSong);
  expect(tonesOf(after)).toEqual(tonesOf(before));
  expect(travel(after)).toBeLessThan(travel(before) / 4);
});
