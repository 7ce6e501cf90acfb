import { chordSymbol } from '../theory/index.js';
import { describeSteps, leadingOptions, leadVoices } from '../voicing/index.js';
import { demand } from './checks.js';
import { noteEvents } from './events.js';
import { barBeats } from './styles.js';
import { TICKS_PER_BEAT, stepSpans } from './timing.js';

const FORMAT = 1;
const NOTE_ON = 0x90;
const NOTE_OFF = 0x80;
const VELOCITY = 90;
const TRACK_NAME = 0x03;
const MARKER = 0x06;
const END_OF_TRACK = [0xff, 0x2f, 0];

const bigEndian = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff);

const chunk = (type, body) =>
  [...type].map((letter) => letter.charCodeAt(0)).concat(bigEndian(body.length, 4), body);

/** Seven bits a byte, with the top bit set on all but the last. 480 → [0x83, 0x60] */
function variableLength(value) {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function track(messages, endTick) {
  const body = [];
  let lastTick = 0;
  for (const { tick, bytes } of [...messages, { tick: endTick, bytes: END_OF_TRACK }]) {
    body.push(...variableLength(tick - lastTick), ...bytes);
    lastTick = tick;
  }
  return chunk('MTrk', body);
}

function textMessage(type, tick, text) {
  const utf8 = new TextEncoder().encode(text);
  return { tick, bytes: [0xff, type, ...variableLength(utf8.length), ...utf8] };
}

const conductorMessages = ({ name, tempo, style }) => [
  // The name of a file's first track is the name of the whole song.
  ...(name ? [textMessage(TRACK_NAME, 0, name)] : []),
  { tick: 0, bytes: [0xff, 0x51, 3, ...bigEndian(Math.round(60e6 / tempo), 3)] },
  // Beats over 2² (quarter notes), a click every 24 MIDI clocks, eight 32nds to the quarter.
  { tick: 0, bytes: [0xff, 0x58, 4, barBeats(style), 2, 24, 8] },
];

// At one tick the offs go first, or a restruck key would be silenced by its own last note-off.
const noteMessages = (events, channel) =>
  events
    .flatMap(({ note, startTick, endTick }) => [
      { tick: startTick, bytes: [NOTE_ON + channel, note, VELOCITY] },
      { tick: endTick, bytes: [NOTE_OFF + channel, note, 0] },
    ])
    .sort((a, b) => a.tick - b.tick || a.bytes[0] - b.bytes[0] || a.bytes[1] - b.bytes[1]);

/** The events of each note track: all in one, or with `bassTrack` the bass in a second. */
function parts(progression, steps, voicings) {
  const eventsOf = (isWanted) => noteEvents(progression, steps, voicings, isWanted);
  if (!progression.bassTrack || progression.voicing?.bass === false) return [eventsOf()];
  return [
    eventsOf((note, notes) => note !== notes[0]),
    eventsOf((note, notes) => note === notes[0]),
  ];
}

/** One pass as a Standard MIDI File: of the given `voicings`, or else led for a hand's `reach`. */
export function midiFile(progression, steps, { reach, voicings } = {}) {
  const spans = stepSpans(progression, steps);
  demand(steps.length > 0, 'steps', 'one step or more', steps);
  const { endTick } = spans[spans.length - 1];
  const options = leadingOptions(progression, reach);
  const notes = voicings ?? leadVoices(steps, options);
  const noteTracks = parts(progression, steps, notes).map(noteMessages);
  const markers = describeSteps(steps, options, notes).map(({ chord }, index) =>
    textMessage(MARKER, spans[index].startTick, chordSymbol(chord))
  );
  const tracks = [[...conductorMessages(progression), ...markers], ...noteTracks].map((messages) =>
    track(messages, endTick)
  );
  const header = [FORMAT, tracks.length, TICKS_PER_BEAT].flatMap((value) => bigEndian(value, 2));
  return new Uint8Array(chunk('MThd', header).concat(...tracks));
}
