import { QUALITY_TONES } from '../chordSpec.js';
import { readModifier } from './readModifier.js';
import { tokensOf } from './tokens.js';

const TRIAD_SIGNS = {
  m: 'min',
  '-': 'min',
  dim: 'dim',
  ø: 'dim',
  aug: 'aug',
  '+': 'aug',
  dom: 'maj',
};
const MAJOR_SIGNS = ['M', 'Δ'];
const SEVENTH_SIZES = ['7', '9', '11', '13'];

/** Steps through tokens. `take` moves on only if the next one is among `ids`, and gives it. */
function cursorOver(tokens) {
  let index = 0;
  const peek = (ahead = 0) => tokens[index + ahead]?.id;
  const take = (...ids) => (ids.includes(peek()) ? tokens[index++].id : undefined);
  return { peek, take, rest: () => tokens[index]?.rest ?? '' };
}

/** The major-seventh sign that may follow a size: C7M, and in some countries C7+. */
function takeTrailingMajor({ peek, take }, size, plusIsMajor) {
  if (!SEVENTH_SIZES.includes(size) || peek(1) === '7') return false;
  const plus = plusIsMajor && size === '7' && peek(1) !== '5';
  return Boolean(take(...MAJOR_SIGNS, ...(plus ? ['+'] : [])));
}

/** Reads the triad, the major-seventh sign and the size, and leaves the modifiers. */
function readHead(cursor, { minor, plusIsMajor }) {
  const { peek, take } = cursor;
  // In C-5 and C+5 the sign alters the fifth.
  const altersFifth = ['+', '-'].includes(peek()) && peek(1) === '5';
  const sign = altersFifth ? undefined : take(...Object.keys(TRIAD_SIGNS));
  const majorSign = take(...MAJOR_SIGNS);
  const size = take(...SEVENTH_SIZES, '6');
  const major = Boolean(majorSign) || takeTrailingMajor(cursor, size, plusIsMajor);
  const namesMajorTriad = majorSign === 'M' && !size;
  const triad = TRIAD_SIGNS[sign] ?? (minor && !namesMajorTriad ? 'min' : 'maj');
  const [, third, fifth] = QUALITY_TONES.get(triad).map((tone) => tone.id);

  const seventh = major ? '7' : sign === 'dim' ? 'bb7' : 'b7';
  const hasSeventh =
    SEVENTH_SIZES.includes(size) || sign === 'ø' || sign === 'dom' || (majorSign === 'Δ' && !size);
  const stated = new Set(hasSeventh ? [seventh] : []);
  if (size && size !== '7') stated.add(size);
  if (triad === 'aug') stated.add('#5');
  return {
    sign,
    size,
    third,
    fifth,
    seventh,
    stated,
    plusIsMajor,
    isBare: !sign && !majorSign && !size,
    // Cmmaj names two thirds, unless a seventh follows.
    needsSeventh: major && Boolean(sign) && third === 'b3',
    impliesSeventh: false,
    written: [],
  };
}

function degreesOf({ size, third, fifth, seventh, stated, impliesSeventh }) {
  const ids = new Set(['R', ...stated]);
  const lacks = (...group) => !group.some((id) => ids.has(id));
  if (third) ids.add(third);
  if (fifth && lacks('b5', '#5')) ids.add(fifth);
  if ((size === '11' || size === '13') && lacks('b9', '#9')) ids.add('9');
  if (impliesSeventh && lacks('bb7', '7')) ids.add(seventh === '7' ? '7' : 'b7');
  return ids;
}

/**
 * Reads the text after a root: 'm7(b5)' gives the `ids` R, b3, b5 and b7, and the forms `written`.
 * Otherwise it gives the `problem`. `minor` is for a root that says so itself, and `plusIsMajor`
 * makes 7+ a major seventh.
 */
export function readDegrees(text, habits) {
  const cursor = cursorOver(tokensOf(text));
  const draft = readHead(cursor, habits);
  while (cursor.peek()) {
    const part = cursor.rest();
    const outcome = readModifier(cursor, draft);
    if (outcome === false) return { problem: { reason: 'part', parts: [part] } };
    if (outcome !== true) return { problem: { reason: 'conflict', parts: outcome } };
  }
  const ids = degreesOf(draft);
  if (draft.needsSeventh && !ids.has('7')) {
    return { problem: { reason: 'conflict', parts: [draft.sign, 'maj'] } };
  }
  return { ids, written: draft.written };
}
