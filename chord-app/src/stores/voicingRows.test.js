import { FAMILIES, listVoicings, parseChord } from '../engine';
import { voicingRows } from './voicingRows';

const lowest = (voicings) => Math.min(...voicings.map(({ notes }) => notes[0]));

test.each(FAMILIES)('the octave of a %s row is never one that it could not reach', (family) => {
  const chord = parseChord('D7');
  for (const octaveShift of [-2, -1, 1, 2]) {
    const rows = voicingRows({ ...chord, octaveShift }, { family });
    const listed = (shift) => listVoicings({ ...chord, octaveShift: shift }, { family });
    const shown = rows[0].chord.octaveShift;
    expect(listed(shown)).toEqual(listed(octaveShift));
    if (shown !== 0) expect(listed(shown)).not.toEqual(listed(shown - Math.sign(shown)));
  }
});

test('a shell of Dm7 goes only one octave down', () => {
  const rows = voicingRows({ ...parseChord('Dm7'), octaveShift: -2 }, { family: 'shell' });
  expect([rows[0].chord.octaveShift, lowest(rows.map((row) => row.voicing))]).toEqual([-1, 38]);
});
