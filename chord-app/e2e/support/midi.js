import { parseMidi } from 'midi-file';

function atTicks(track) {
  let tick = 0;
  return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
}

/** A MIDI file as a DAW would see it. `strikes` is `[tick, notes]` for each onset. */
export function readMidi(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const [conductor, piano] = tracks.map(atTicks);
  const strikes = new Map();
  for (const { type, tick, noteNumber } of piano) {
    if (type === 'noteOn') strikes.set(tick, [...(strikes.get(tick) ?? []), noteNumber]);
  }
  const find = (type) => conductor.find((event) => event.type === type);
  return {
    format: header.format,
    ticksPerBeat: header.ticksPerBeat,
    tempo: Math.round(60e6 / find('setTempo').microsecondsPerBeat),
    beatsPerBar: find('timeSignature').numerator,
    endTicks: [conductor.at(-1).tick, piano.at(-1).tick],
    strikes: [...strikes],
  };
}
