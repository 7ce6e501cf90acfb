// What a pianist played, beside all that the engine could have played in its place.
import { degreeOf, harmonyOf } from '../../src/engine/theory/harmony.js';
import {
  ALTERATIONS,
  chordSymbol,
  EXTENSIONS,
  isChord,
  parseChord,
} from '../../src/engine/theory/index.js';
import { noContext } from '../../src/engine/voicing/colour/context.js';
import { paletteOf } from '../../src/engine/voicing/colour/palette.js';
import { REACH_SEMITONES } from '../../src/engine/voicing/hands.js';
import { bySemitone, ROLES, SCALES, scoreOf } from '../../src/engine/voicing/pianist/habits.js';
import { likeliest } from '../../src/engine/voicing/pianist/search.js';
import { searchesFor } from '../../src/engine/voicing/pianist/searches.js';

const ROLE_TABLES = ['topRole', 'innerRole', 'doubled', 'underSemitone'];

/** A style's tables, each weight being `valueOf` its index among them all. */
export function weightsFrom(valueOf) {
  let index = 0;
  const next = () => valueOf(index++);
  return Object.fromEntries([
    ...Object.entries(SCALES).map(([name, { size }]) => [name, Array.from({ length: size }, next)]),
    ...ROLE_TABLES.map((name) => [name, Object.fromEntries(ROLES.map((role) => [role, next()]))]),
  ]);
}

export const WEIGHT_COUNT = Object.values(weightsFrom(Number)).flatMap(Object.values).length;

// Weights that note when they are added up, which shows which of them a voicing's score reads.
let reads = [];
const watched = bySemitone(weightsFrom((index) => ({ valueOf: () => reads.push(index) })));
const zeros = bySemitone(weightsFrom(() => 0));

function readsOf(notes, roles) {
  reads = [];
  scoreOf(watched, notes, roles);
  return Uint8Array.from(reads);
}

/** The chord with the tensions that the pianist added inside it, where a symbol can name them. */
function asPlayed(symbol, notes) {
  const chord = parseChord(symbol);
  const inner = notes.filter((note) => (note - notes.at(-1)) % 12 !== 0);
  const added = inner
    .map((note) => degreeOf(chord, note))
    .filter((tone) => !harmonyOf(chord).sounding.includes(tone));
  const has = (id) => added.some((tone) => tone.id === `${id}`);
  const extended = {
    ...chord,
    extensions: [...chord.extensions, ...EXTENSIONS.filter(has)],
    alterations: [...chord.alterations, ...ALTERATIONS.filter(has)],
  };
  return isChord(extended) ? extended : chord;
}

function choiceOf(chord, topNote) {
  const palette = paletteOf(harmonyOf(chord), noContext(false), 'plain');
  const ask = { chord, palette, topNote, reach: REACH_SEMITONES.tenth, shift: 0 };
  const [search] = searchesFor(ask, zeros);
  const all = likeliest(search, Infinity).map(({ notes }) => notes);
  const byNotes = new Map(all.map((notes) => [`${notes}`, readsOf(notes, search.roles)]));
  return { roles: search.roles, byNotes, candidates: [...byNotes.values()], chosen: [] };
}

/** Each `[symbol, notes]` counts twice: among the voicings under its top note, and among all. */
export function choicesIn(played) {
  const choices = new Map();
  for (const [symbol, notes] of played) {
    const chord = asPlayed(symbol, notes);
    // A big chord has too many voicings to list them all, with no top note to narrow them.
    for (const topNote of [
      notes.at(-1),
      ...(harmonyOf(chord).sounding.length <= 4 ? [null] : []),
    ]) {
      const key = `${chordSymbol(chord)} ${topNote}`;
      if (!choices.has(key)) choices.set(key, choiceOf(chord, topNote));
      const { roles, byNotes, chosen } = choices.get(key);
      // A voicing with inner notes that no symbol names still shows how the rest was laid out.
      const inSymbol = notes.filter((note) => roles[note % 12]);
      const reached = inSymbol.at(-1) === notes.at(-1) && byNotes.get(`${inSymbol}`);
      if (reached) chosen.push(reached);
    }
  }
  return [...choices.values()].filter(({ chosen }) => chosen.length > 0);
}
