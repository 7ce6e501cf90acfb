import { parseMidi } from 'midi-file';

function atTicks(track) {
  let tick = 0;
  return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
}

function strikesOf(track) {
  const strikes = new Map();
  for (const { type, tick, noteNumber } of track) {
    if (type === 'noteOn') strikes.set(tick, [...(strikes.get(tick) ?? []), noteNumber]);
  }
  return [...strikes];
}

/** A MIDI file as a DAW would see it. `strikes` is `[tick, notes]` for each onset. */
export function readMidi(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const [conductor, piano, bass] = tracks.map(atTicks);
  const all = (type) => conductor.filter((event) => event.type === type);
  // The parser reads text a byte at a time.
  const texts = (type) => all(type).map(({ text }) => Buffer.from(text, 'latin1').toString());
  return {
    format: header.format,
    ticksPerBeat: header.ticksPerBeat,
    name: texts('trackName')[0],
    markers: texts('marker'),
    tempo: Math.round(60e6 / all('setTempo')[0].microsecondsPerBeat),
    beatsPerBar: all('timeSignature')[0].numerator,
    endTicks: [conductor.at(-1).tick, piano.at(-1).tick],
    strikes: strikesOf(piano),
    bassStrikes: bass && strikesOf(bass),
  };
}
