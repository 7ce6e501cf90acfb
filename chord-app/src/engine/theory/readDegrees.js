// Each way to write a sign or word, under the one form that the patterns below look for.
const SYNONYMS = {
  ø: 'half-diminished halfdiminished half-dim halfdim ø ∅ h',
  o: 'diminished dim ° ˚',
  '+': 'augmented aug',
  dom: 'dominant dom',
  M: 'major maj ma',
  m: 'minor min mi',
  Δ: 'δ ∆ △ ^',
  no: 'omit',
  b: 'flat ♭',
  '#': 'sharp ♯',
  '-': '– — − ‐',
  // Here so that the "ma" in them is not taken for "major".
  madd: 'madd',
  malt: 'malt',
};
const FORMS = new Map(
  Object.entries(SYNONYMS).flatMap(([form, words]) => words.split(' ').map((word) => [word, form]))
);
const LONGEST_FIRST = [...FORMS.keys()].sort((a, b) => b.length - a.length);
// A lone M is the only letter whose case matters.
const WORD = new RegExp(`${LONGEST_FIRST.join('|').replace('^', '\\^')}|[a-ln-z]`, 'gi');

function tidy(text) {
  return text.replace(/\s/g, '').replace(WORD, (word) => {
    const form = FORMS.get(word.toLowerCase()) ?? word.toLowerCase();
    return /^m./.test(form) ? word[0] + form.slice(1) : form;
  });
}

// Triad, major-seventh sign, size, and the signs that may trail a size: 7M, 7+.
const HEAD = /^(m|[-+](?!5)|o|ø|dom)?(?:\(?([MΔ]))?(6\/?9|13|11|[25679])?(M(?!\d))?(\(?\+(?!\d))?/;
const MODIFIER =
  /^(?:[(),.]|\/(?=9|1[13]|[#b+M-]\d)|sus(24|42|2|4)?|no3|alt|(add)?([#b+oMΔ-]?)(13|11|[2-79]))/;

const TRIADS = { m: 'b3 5', '-': 'b3 5', o: 'b3 b5', ø: 'b3 b5', '+': '3 #5' };
const SIGNS = { '+': '#', '-': 'b', o: 'b', Δ: 'M' };
// The degree that a signed number means. A bare 2 or 4 needs "add": C74 is no added eleventh.
const MEANINGS = { 7: 'b7', M7: '7', '#7': '7', b6: 'b13', b2: 'b9', '#4': '#11' };
const ADDED_MEANINGS = { 2: '9', 4: '11' };
const WRITABLE = 'b5 #5 6 b7 7 b9 9 #9 11 #11 b13 13'.split(' ');

/** Reads the start of a symbol into what it states and what it only implies, or gives null. */
function readHead([, triad, majorSign, size, trailingMajor, trailingPlus]) {
  const [third, fifth] = (TRIADS[triad] ?? '3 5').split(' ');
  const major = majorSign ?? trailingMajor;
  const draft = { third, fifth, stated: [], impliesNinth: size === '11' || size === '13' };
  if (size === '5') return triad || major || trailingPlus ? null : { ...draft, third: null };

  const { stated } = draft;
  const sized = ['7', '9', '11', '13'].includes(size);
  if (sized || triad === 'ø' || triad === 'dom' || (majorSign === 'Δ' && !size)) {
    stated.push(major ? '7' : triad === 'o' ? 'bb7' : 'b7');
  } else if (trailingMajor || (major && third === 'b3')) return null;
  if (sized && size !== '7') stated.push(size);
  if (size?.[0] === '6') stated.push('6');
  if (size === '2' || (size?.[0] === '6' && size !== '6')) stated.push('9');
  if (trailingPlus || triad === '+') stated.push('#5');
  return draft;
}

/** Adds one modifier to the draft, or gives false if it makes no sense there. */
function modify(draft, [text, suspended = '4', add, sign, number]) {
  const { stated } = draft;
  if (text.startsWith('sus')) {
    if (draft.third === 'b3') return false;
    draft.third = null;
    stated.push(...suspended);
  } else if (text === 'no3') {
    draft.third = null;
  } else if (text === 'alt') {
    stated.push(...['b7', '#5', 'b9', '#9'].filter((id) => !stated.includes(id)));
  } else if (number) {
    const signed = (SIGNS[sign] ?? sign) + number;
    const id = (add && ADDED_MEANINGS[signed]) || (MEANINGS[signed] ?? signed);
    if (!WRITABLE.includes(id) || stated.includes(id)) return false;
    // Only "add" keeps a 13 from bringing the seventh with it.
    if (id === '13' && !add) draft.impliesSeventh = true;
    stated.push(id);
  }
  return true;
}

/**
 * The degrees that the text after a root spells, or null unless all of it can be read.
 * 'm7(b5)' gives the set R, b3, b5, b7.
 */
export function readDegrees(text) {
  let rest = tidy(text);
  let match = HEAD.exec(rest);
  const draft = readHead(match);
  if (!draft) return null;
  while ((rest = rest.slice(match[0].length))) {
    match = MODIFIER.exec(rest);
    if (!match || !modify(draft, match)) return null;
  }

  const ids = new Set(['R', ...draft.stated]);
  const lacks = (...group) => !group.some((id) => ids.has(id));
  if (draft.third) ids.add(draft.third);
  if (lacks('b5', '#5')) ids.add(draft.fifth);
  if (draft.impliesNinth && lacks('b9', '#9')) ids.add('9');
  if (draft.impliesSeventh && lacks('bb7', '7')) ids.add('b7');
  return ids;
}
