import { HIGHEST_NOTE, LOWEST_NOTE } from '../../../engine';
import { POLYPHONY } from '../mix/instruments';
import { createClips } from './clips';
import { createDeck } from './deck';
import { createPool } from './pool';

// Timers fire once a frame at most, so each frame has one slice of the work.
const SLICE_GAP_MS = 8;
// One to fade out and one to stand loaded. Android goes silent at 40 players, and here are 15.
const SPARE_DECKS = 2;

/** Keys and chords on a phone. Their files are made, and players loaded, ahead and between frames. */
export function createTaps(host, instruments) {
  const clips = createClips(instruments);
  let likely = null;
  let cancelSlice;

  const poolOf = (polyphony) =>
    createPool({
      size: polyphony + SPARE_DECKS,
      polyphony,
      clips,
      makeDeck: () => createDeck(host, getReady),
    });
  const chords = poolOf(POLYPHONY.chord);
  const keys = poolOf(POLYPHONY.key);

  function* chores({ chord, litKeys, rows }) {
    yield* chords.load(chord ? [chord] : []);
    yield* keys.load(litKeys.map((note) => [note]));
    for (const notes of rows) yield* clips.prepare(notes);
    yield* chords.fill();
    yield* keys.fill();
    for (let note = LOWEST_NOTE; note <= HIGHEST_NOTE; note++) {
      if (!clips.has([note])) yield* clips.prepare([note]);
    }
  }

  function getReady() {
    cancelSlice?.();
    if (!likely) return;
    const slices = chores(likely);
    const next = () => {
      cancelSlice = host.clock.after(SLICE_GAP_MS, () => slices.next().done || next());
    };
    next();
  }

  return {
    prepare(hints) {
      likely = hints;
      getReady();
    },
    playChord: (notes) => chords.play(notes),
    playKey: (note, level) => keys.play([note], level),
    dampKey: (note) => keys.damp([note]),
    setVolume: (volume) => [chords, keys].forEach((pool) => pool.setVolume(volume)),
    silence: () => [chords, keys].forEach((pool) => pool.silence()),
  };
}
