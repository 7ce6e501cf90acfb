// Each reader here takes its tokens and changes the draft of readDegrees. It gives true, or false
// if they make no sense, or the two parts that conflict.

const NUMBERS = ['2', '3', '4', '5', '6', '7', '9', '11', '13'];
const SIGNS = { b: 'b', '-': 'b', dim: 'b', '#': '#', '+': '#', aug: '#', M: 'M', Δ: 'M' };
// The signs that may follow their number, as in C7(9-) and Cm(7M).
const TRAILING_SIGNS = { b: [5, 9, 13], '#': [5, 9, 11], M: [7] };
const OTHER_NAMES = { M7: '7', '#7': '7', b6: 'b13', b2: 'b9', '#4': '#11', 2: '9', 4: '11' };
const WRITABLE = 'b5 #5 6 bb7 b7 7 b9 9 #9 11 #11 b13 13'.split(' ');

const isMinor = ({ sign, third }) => Boolean(sign) && third === 'b3';

function state({ stated }, id) {
  if (!WRITABLE.includes(id) || stated.has(id)) return false;
  stated.add(id);
  return true;
}

function suspend(draft, ids) {
  if (isMinor(draft)) return [draft.sign, 'sus'];
  draft.third = null;
  ids.forEach((id) => draft.stated.add(id));
  return true;
}

function readSuspension({ take }, draft) {
  const ids = [take('2', '4'), take('2', '4')].filter(Boolean);
  return ids[0] !== ids[1] || ids.length === 0 ? suspend(draft, ids.length ? ids : ['4']) : false;
}

function readOmission({ take }, draft) {
  const number = take('3', '5');
  if (number === '3') draft.third = null;
  if (number === '5') {
    const altered = [draft.fifth, ...draft.stated].find((id) => id === 'b5' || id === '#5');
    if (altered) return [altered, 'no5'];
    draft.fifth = null;
  }
  return Boolean(number);
}

function readAlt({ take }, draft) {
  take('7');
  ['b7', '#5', 'b9', '#9'].forEach((id) => draft.stated.add(id));
  draft.written.push('alt');
  return true;
}

/** The sign after a number, unless it belongs to the next number: C7(9-), but C7(9-13). */
function takeTrailingSign({ peek, take }, number, { size, plusIsMajor }) {
  // C69+ is augmented, like C9+.
  if (size === '6' && number === '9') return '';
  const sign = plusIsMajor && number === '7' && peek() === '+' ? 'M' : SIGNS[peek()];
  if (!TRAILING_SIGNS[sign]?.includes(Number(number))) return '';
  if (sign !== 'M' && NUMBERS.includes(peek(1))) return '';
  take(peek());
  return sign;
}

/** A number with no sign. 5 is a power chord, and 4 suspends unless it is added or the chord minor. */
function readPlainNumber(draft, number, added) {
  if (number === '7') return state(draft, added && draft.seventh === 'bb7' ? 'b7' : draft.seventh);
  if (number === '5') {
    if (draft.fifth !== '5') return !added && !draft.size;
    if (added || !draft.isBare || !draft.third || draft.stated.size > 0) return false;
    draft.third = null;
    return true;
  }
  if (number === '4' && !added && !isMinor(draft)) {
    // C+4 is written for add4 and for ♯4.
    return draft.fifth !== '#5' && !draft.stated.has('4') && suspend(draft, ['4']);
  }
  if (number === '4' || (number === '2' && added)) draft.written.push(`add${number}`);
  // Only "add" keeps a 13 from bringing the seventh with it.
  if (number === '13' && !added) draft.impliesSeventh = true;
  return state(draft, OTHER_NAMES[number] ?? number);
}

function readTone(cursor, draft) {
  const { take } = cursor;
  const added = take('add');
  const leading = take(...Object.keys(SIGNS));
  const number = take(...NUMBERS);
  if (!number) return !added && (leading === '+' || leading === 'aug') && state(draft, '#5');
  const sign = SIGNS[leading] ?? takeTrailingSign(cursor, number, draft);
  if (!sign) return readPlainNumber(draft, number, added);
  if (number === '5' && !draft.fifth) return [sign + number, 'no5'];
  return state(draft, OTHER_NAMES[sign + number] ?? sign + number);
}

/** C7/9 and C7/4 list tones. C/3 may mean a bass, so only a tension can follow a bare root. */
function readSlash({ peek, take }, { isBare, stated }) {
  take(',');
  const listed = !isBare || stated.size > 0 ? NUMBERS : ['9', '11', '13'];
  return listed.includes(peek()) || (peek() in SIGNS && NUMBERS.includes(peek(1)));
}

const READERS = {
  ',': () => true,
  '/': readSlash,
  sus: readSuspension,
  no: readOmission,
  alt: readAlt,
};

/** Reads one thing that follows a symbol's head: sus4, no5, alt, add9, ♭13. */
export function readModifier(cursor, draft) {
  return (READERS[cursor.take(...Object.keys(READERS))] ?? readTone)(cursor, draft);
}
