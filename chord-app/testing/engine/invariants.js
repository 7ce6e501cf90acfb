// The rules that hold for every chord, written out afresh so that they check the engine's own.
import assert from 'node:assert/strict';

import { chordSymbol, homeVoicing, listVoicings, parseChord } from '../../src/engine/index.js';

const QUALITY_SEMITONES = {
  maj: [0, 4, 7],
  min: [0, 3, 7],
  dim: [0, 3, 6],
  aug: [0, 4, 8],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  7: [0, 4, 7, 10],
  maj7: [0, 4, 7, 11],
  m7: [0, 3, 7, 10],
  m7b5: [0, 3, 6, 10],
  dim7: [0, 3, 6, 9],
  mMaj7: [0, 3, 7, 11],
  6: [0, 4, 7, 9],
  m6: [0, 3, 7, 9],
  '7sus4': [0, 5, 7, 10],
  5: [0, 7],
  '7sus2': [0, 2, 7, 10],
  '7no3': [0, 7, 10],
};
const ADDED = { 9: 14, 11: 17, 13: 21, b5: 6, '#5': 8, b9: 13, '#9': 15, '#11': 18, b13: 20 };
const MUDDY_UNDER = { 1: 52, 2: 51, 3: 48, 4: 46, 5: 46, 6: 46, 8: 43, 9: 41, 10: 41, 11: 41 };
// The pitches, above the root, that a family may not add over each named tone.
const CONTRADICTIONS = {
  9: [1, 3],
  b9: [2, 3],
  '#9': [1, 2],
  11: [6],
  '#11': [5],
  13: [8],
  b13: [9],
  b5: [7],
  '#5': [7, 9],
};
// The same for a quality's own tones: the other third, the other seventh, another fifth.
const RIVALS = { 3: [4], 4: [5], 6: [7], 8: [7], 10: [11], 11: [10] };

/** The chord's pitch classes in the order of their degrees, and its bass. */
function expected({ root, quality, extensions, alterations, inversion, bass }) {
  const altersFifth = alterations.some((tone) => tone.endsWith('5'));
  const semitones = [
    ...QUALITY_SEMITONES[quality].filter((tone) => !(altersFifth && tone >= 6 && tone <= 8)),
    ...(extensions.includes(13) && !quality.includes('7') ? [10] : []),
    ...[...extensions, ...alterations].map((tone) => ADDED[tone]),
  ];
  const tones = [...new Set(semitones.sort((a, b) => a - b).map((tone) => (root + tone) % 12))];
  return { tones, bass: bass ?? tones[inversion] };
}

const span = (notes) => (notes.length ? notes.at(-1) - notes[0] : 0);
const gaps = (notes) => notes.slice(1).map((note, i) => [note - notes[i], notes[i]]);
const lowClusters = (notes) => gaps(notes).filter(([gap, low]) => gap === 1 && low < 52).length;
export const isMuddy = (notes) => gaps(notes).some(([gap, low]) => low < MUDDY_UNDER[gap]);

function checkVoicing({ notes, hands, added, omitted, rank }, index, { tones, bass }) {
  assert.equal(rank, index + 1, 'ranks count from 1');
  assert(
    gaps(notes).every(([gap]) => gap > 0),
    'notes ascend'
  );
  assert(notes[0] >= 36 && notes.at(-1) <= 96, 'notes are in range');
  assert.equal(notes[0] % 12, bass, 'the bass is lowest');
  assert.equal(`${[...hands.left, ...hands.right]}`, `${notes}`, 'the hands do not cross');
  for (const hand of [hands.left, hands.right]) {
    assert(hand.length <= 5 && span(hand) <= 14, 'each hand can play its notes');
  }
  const outside = notes.filter((note) => note % 12 !== bass && !tones.includes(note % 12));
  assert.equal(`${added}`, `${outside}`, 'added tones are marked');
  const missing = tones.filter((tone) => !notes.some((note) => note % 12 === tone));
  assert.equal(omitted.length, missing.length, 'omitted tones are named');
}

function checkedList(chord, options) {
  const rows = listVoicings(chord, options);
  const wanted = expected(chord);
  rows.forEach((row, index) => checkVoicing(row, index, wanted));
  assert(rows.length <= 24, 'at most 24 rows');
  assert.equal(new Set(rows.map((row) => row.id)).size, rows.length, 'no row is repeated');
  return rows;
}

/** Throws unless the symbol reads back to the same tones and bass. */
export function checkSymbol(chord) {
  const read = parseChord(chordSymbol(chord));
  assert(read, 'the symbol can be read');
  const summary = ({ tones, bass }) => `${[...tones].sort()}/${bass}`;
  assert.equal(summary(expected(read)), summary(expected(chord)), 'the symbol reads back');
}

/** Throws unless the standard voicings keep every rule. Gives whether home ranks first. */
export function checkStandard(chord) {
  const rows = checkedList(chord);
  const home = homeVoicing(chord);
  assert.equal(rows[home.rank - 1]?.id, home.id, 'home is listed');
  rows.forEach(({ notes, added, omitted }, i) => {
    assert(span(notes) <= 24, 'a row spans two octaves at most');
    assert.equal(added.length, 0, 'no tone is added');
    // Only a slash bass can make more tones than two hands can hold.
    const mayOmit = (tone) => chord.bass !== undefined || tone === '5';
    assert(omitted.every(mayOmit), 'only a perfect fifth is left out');
    assert(omitted.length === 0 || expected(chord).tones.length >= 5, 'small chords are whole');
    const before = rows[Math.max(0, i - 1)].notes;
    const order = span(notes) - span(before) || lowClusters(notes) - lowClusters(before);
    assert(order >= 0, 'rows are ranked by span and then by low clusters');
  });
  return home.rank === 1;
}

/** Throws unless the `added` notes agree with the symbol. */
export function checkAdded(chord, added) {
  const banned = [
    ...[...chord.extensions, ...chord.alterations].flatMap((tone) => CONTRADICTIONS[tone]),
    ...QUALITY_SEMITONES[chord.quality].flatMap((tone) => RIVALS[tone] ?? []),
  ];
  assert(!added.some((n) => banned.includes((n - chord.root) % 12)), 'no tone contradicts');
}

/** Throws unless every written alteration sounds. Two hands can always hold them all. */
export function checkAlterations(chord, notes) {
  const isSounding = (tone) => notes.some((n) => n % 12 === (chord.root + ADDED[tone]) % 12);
  assert.equal(`${chord.alterations.filter((tone) => !isSounding(tone))}`, '', 'alterations sound');
}

/** Throws unless a family's voicings keep every rule. */
export function checkFamily(chord, family, options) {
  const rows = checkedList(chord, { ...options, family });
  assert(rows.length > 0 || !['twoHand', 'solo', 'pop'].includes(family), 'it suits every chord');
  for (const { notes, added, form } of rows) {
    // So What is played from A2, a semitone under the limit for a fourth.
    const heard = form === 'soWhat' ? notes.map((note) => note + 1) : notes;
    assert(chord.octaveShift !== 0 || !isMuddy(heard), 'no row is muddy');
    assert(
      notes.some((note) => note % 12 === chord.root),
      'the root sounds'
    );
    checkAdded(chord, added);
    checkAlterations(chord, notes);
  }
}

/** Throws unless the rows under a melody note have it on top, and can be played. */
export function checkMelody(chord, family, topNote) {
  const rows = checkedList(chord, { family, topNote });
  assert.equal(
    rows.length > 0,
    listVoicings(chord, { family }).length > 0,
    'any note can be on top'
  );
  for (const { notes } of rows) {
    assert.equal(notes.at(-1), topNote, 'the melody is on top');
    assert(family === 'standard' || topNote < 60 || !isMuddy(notes), 'no row is muddy');
  }
}
