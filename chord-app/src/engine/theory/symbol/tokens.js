// Each way to write a word or a sign, under its token. Two tokens are read one after the other.
const SPELLINGS = {
  m: 'm mi min minor moll -moll',
  M: 'ma maj major j dur -dur',
  Δ: 'δ ∆ △ ^',
  dim: 'dim diminished o °',
  ø: 'ø ∅ h halfdim half-dim halfdiminished half-diminished',
  aug: 'aug augmented',
  dom: 'dom dominant',
  sus: 'sus suspended',
  add: 'add added',
  no: 'no omit',
  alt: 'alt altered',
  b: 'b flat',
  '#': '# sharp',
  '+': '+',
  '-': '-',
  '/': '/',
  ',': ',',
  2: '2 2nd',
  3: '3 3rd third',
  4: '4 4th',
  5: '5 5th fifth',
  6: '6 6th',
  7: '7 7th',
  9: '9 9th',
  11: '11 11th',
  13: '13 13th',
  // Here so that their first letters are not taken for "ma" and "min".
  'm add': 'madd',
  'm alt': 'malt',
  'm aug': 'maug',
  'm no': 'mino',
};

const TOKENS = new Map(
  Object.entries(SPELLINGS).flatMap(([tokens, texts]) =>
    texts.split(' ').map((text) => [text, tokens.split(' ')])
  )
);
const LONGEST = Math.max(...[...TOKENS.keys()].map((text) => text.length));

/** Drops dots, spaces and brackets, and leaves a comma where a bracket sets two things apart. */
const compact = (text) =>
  text
    .replace(/[\s.]/g, '')
    .replace(/(\d[-+#b]?)\)\(/g, '$1,')
    // C(9) adds a ninth where C9 has the seventh too, and C7+(9) is not C7+9.
    .replace(/\([()]*(?=9|11|13)/g, '\n')
    .replace(/[()]/g, '');

// After these a bracket only wraps the number: Cadd(9), Cmaj(9).
const TAKE_A_NUMBER = ['add', 'M', 'b', '#'];

/**
 * Splits the text after a root into tokens: 'mi7(b5)' gives m, 7, b, 5. Each has its `id` and the
 * `rest` of the text from there on. What cannot be read is a last token whose id is '?'.
 */
export function tokensOf(text) {
  const tokens = [];
  let rest = compact(text);
  const add = (id) => tokens.push({ id, rest: rest.replace(/\n/g, ',') });
  while (rest) {
    if (rest[0] === '\n') {
      if (!TAKE_A_NUMBER.includes(tokens.at(-1)?.id)) add(',');
      rest = rest.slice(1);
      continue;
    }
    let word = rest.slice(0, LONGEST);
    while (word && !TOKENS.has(word.toLowerCase())) word = word.slice(0, -1);
    const [first, second] = TOKENS.get(word.toLowerCase()) ?? ['?'];
    // An M that is a word by itself is the only letter whose case matters.
    add(word[0] === 'M' && (word.length === 1 || /^Ma/i.test(word)) ? 'M' : first);
    if (second) add(second);
    rest = word ? rest.slice(word.length) : '';
  }
  return tokens;
}
