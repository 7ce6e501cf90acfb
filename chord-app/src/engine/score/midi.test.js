import { parseMidi } from 'midi-file';

import { STYLES, leadVoices, leadingOptions, midiFile, noteEvents, parseChord } from '../index.js';

const stepsOf = (symbols, durationBeats = 4) =>
  symbols
    .split(' ')
    .map((symbol) => ({ chord: parseChord(symbol), voicingNotes: null, durationBeats }));
const progressionOf = (changes) => ({ tempo: 100, style: 'block', swing: 0, ...changes });
const TURNAROUND = stepsOf('Dm7 G7 Cmaj7 A7');

function read(changes, steps = TURNAROUND, options = {}) {
  const { header, tracks } = parseMidi(midiFile(progressionOf(changes), steps, options));
  const [conductor, piano, bass] = tracks.map((messages) => {
    let tick = 0;
    return messages.map((message) => ({ ...message, tick: (tick += message.deltaTime) }));
  });
  return { header, conductor, piano, bass, ons: piano.filter(({ type }) => type === 'noteOn') };
}

const notesAt = (ons, tick) => ons.filter((on) => on.tick === tick).map((on) => on.noteNumber);

test('four bars at 100 BPM make a type 1 file with the shown voicings, each on one tick', () => {
  const { header, conductor, ons } = read({ metronome: true, countIn: true, loop: true });
  const voicings = leadVoices(TURNAROUND);

  expect(header).toEqual({ format: 1, numTracks: 2, ticksPerBeat: 480 });
  expect(conductor).toMatchObject([
    { type: 'setTempo', microsecondsPerBeat: 600000 },
    { type: 'timeSignature', numerator: 4, denominator: 4 },
    ...['Dm7', 'G7', 'Cmaj7', 'A7'].map((text, bar) => ({
      type: 'marker',
      text,
      tick: bar * 1920,
    })),
    { type: 'endOfTrack' },
  ]);
  expect([0, 1920, 3840, 5760].map((tick) => notesAt(ons, tick))).toEqual(voicings);
  expect(ons).toHaveLength(voicings.flat().length);
  expect(ons.every(({ channel, velocity }) => channel === 0 && velocity === 90)).toBe(true);
});

const textsOf = (messages, type) =>
  messages
    .filter((each) => each.type === type)
    .map(({ text }) => Buffer.from(text, 'latin1').toString());

test('the name and the symbols are UTF-8, with the inversion that was chosen', () => {
  const name = '枯葉 🎹'.repeat(15);
  const steps = [...stepsOf('Bb Eb F#m7b5'), { chord: null, durationBeats: 4 }];
  const voicings = [[58, 62, 65], [58, 63, 67], [54, 57, 60, 64], []];
  const { conductor } = read({ name }, steps, { voicings });
  expect(textsOf(conductor, 'trackName')).toEqual([name]);
  expect(textsOf(conductor, 'marker')).toEqual(['B♭', 'E♭/B♭', 'F♯m7♭5', 'N.C.']);
});

test.each(STYLES)('in %s, the bass can have its own track and channel', (style) => {
  const struck = (messages) => messages.filter(({ type }) => type === 'noteOn');
  const keyOf = ({ tick, noteNumber }) => `${tick} ${noteNumber}`;
  const { header, ons, bass } = read({ style, bassTrack: true });
  const basses = leadVoices(TURNAROUND).map((notes) => notes[0]);
  const isBass = ({ tick, noteNumber }) => noteNumber === basses[Math.floor(tick / 1920)];

  expect(header.numTracks).toBe(3);
  expect(struck(bass).map(keyOf)).toEqual(read({ style }).ons.filter(isBass).map(keyOf));
  expect(ons.map(keyOf)).toEqual(
    read({ style })
      .ons.filter((on) => !isBass(on))
      .map(keyOf)
  );
  expect(struck(bass).map(({ channel }) => channel)).not.toContain(0);
});

test('with no bass there is no bass track', () => {
  const voicing = { family: 'rootless', bass: false };
  expect(read({ voicing, bassTrack: true })).toEqual(read({ voicing }));
});

test('the time signature has all four data bytes', () => {
  const bytes = midiFile(progressionOf({ style: 'waltz' }), TURNAROUND);
  expect(Buffer.from(bytes).toString('hex')).toContain('ff580403021808');
});

test('swing is written into the notes', () => {
  const { ons } = read({ style: 'up', swing: 50 }, stepsOf('C', 2));
  expect(ons.map(({ tick }) => tick)).toEqual([0, 280, 480, 760]);
});

test('a pinned voicing and the progression’s voicing setting are exported', () => {
  const steps = [{ ...TURNAROUND[0], voicingNotes: [50, 60, 65, 69] }, ...TURNAROUND.slice(1)];
  const changes = { voicing: { family: 'shell', leading: 'smooth', autoInversions: false } };
  const { ons } = read(changes, steps);

  expect(notesAt(ons, 0)).toEqual([50, 60, 65, 69]);
  expect(notesAt(ons, 1920)).toEqual(leadVoices(steps, leadingOptions(changes))[1]);
  expect(notesAt(ons, 1920)).not.toEqual(leadVoices(steps)[1]);
});

describe.each(STYLES)('%s', (style) => {
  const changes = { style, swing: 60 };
  const steps = stepsOf('C C Am7 F G9', 2.5);

  test('both tracks end on the last tick', () => {
    const { conductor, piano } = read(changes, steps);
    const end = { type: 'endOfTrack', tick: 6000 };
    expect([conductor.at(-1), piano.at(-1)]).toMatchObject([end, end]);
  });

  test('a key is let go before it is struck again, and rings as the events say', () => {
    const held = new Map();
    const events = [];
    for (const { type, noteNumber: note, tick } of read(changes, steps).piano.slice(0, -1)) {
      expect(held.has(note)).toBe(type === 'noteOff');
      if (type === 'noteOn') {
        held.set(note, { note, startTick: tick });
        events.push(held.get(note));
      } else {
        held.get(note).endTick = tick;
        held.delete(note);
      }
    }
    expect(events).toEqual(noteEvents(progressionOf(changes), steps, leadVoices(steps)));
  });
});

test('the longest progression is written whole', () => {
  const { conductor, ons } = read({ style: 'up' }, stepsOf(Array(512).fill('C').join(' '), 16));
  expect(ons).toHaveLength(512 * 32);
  expect(conductor.at(-1).tick).toBe(512 * 16 * 480);
});

test('an empty or invalid progression is refused by name', () => {
  expect(() => midiFile(progressionOf(), [])).toThrow('steps');
  expect(() => midiFile(progressionOf({ tempo: 0 }), TURNAROUND)).toThrow('tempo');
  expect(() => midiFile(null, TURNAROUND)).toThrow('progression');
});
