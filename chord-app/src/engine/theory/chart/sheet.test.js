import { chordSymbol, parseChart } from '../../index.js';

const symbols = (text) =>
  parseChart(text)
    .steps?.map((step) => chordSymbol(step.chord))
    .join(' ');

test('chords over lyrics, with all the rest accounted for', () => {
  const sheet = [
    'A Walk in the Rain — Ballad',
    'Key: G',
    '',
    'Intro: G D',
    '[Verse 1]',
    'G        Gx7    Em  (softly)',
    'A long way from home',
  ].join('\r\n');
  expect(symbols(sheet)).toBe('G D G Em');
  expect(parseChart(sheet)).toMatchObject({
    skipped: [
      { line: 1, text: 'A Walk in the Rain — Ballad' },
      { line: 2, text: 'Key: G' },
      { line: 4, text: 'Intro:' },
      { line: 5, text: '[Verse 1]' },
      { line: 6, text: 'Gx7 (softly)' },
      { line: 7, text: 'A long way from home' },
    ],
    unread: [{ line: 6, text: 'Gx7', cause: { reason: 'part', parts: ['x7'] } }],
  });
});

test('ChordPro and OnSong', () => {
  const sheet = `{title: A}
    Key: [E]
    # F is hard
    {start_of_tab}
    C G
    {end_of_tab}
    Chorus:[Am]Am I [F]a[G/B]lone [C9b9]now
    A
    Time [Dm] and again
    | [C] . . [G] |`;
  expect(symbols(sheet)).toBe('Am F G/B Dm C G');
  const { skipped, unread } = parseChart(sheet);
  expect(skipped).toContainEqual({ line: 7, text: 'Chorus: Am I alone now C9b9' });
  expect(unread).toMatchObject([{ text: 'C9b9' }]);
});

test.each([
  ...['La la la', 'Do re mi', 'Go', 'Go go go', 'Ah', 'Do', 'Am I', 'Am I a man', 'A la la', 'Sol'],
  ...[
    'Hm',
    'Es',
    'Ebb',
    'Em casa',
    'E o',
    'A minor thing',
    'Plan B',
    'Be a dad | be a man',
    'Key of D',
  ],
  ...['Tuning: E A D G B E', 'Capo 2', 'e|--0--2--|', 'B|-------|', 'Am x02210', 'D D DU UD'],
  ...['Chords used: Am D', '[Solo]', '[A]', '{key: D}'],
])('%j is no chord, and is listed as skipped', (text) => {
  const sheet = `C   G\n${text}\nF`;
  expect(symbols(sheet)).toBe('C G F');
  expect(parseChart(sheet).skipped).toEqual([{ line: 2, text }]);
});

test.each([
  ['A\nSing it\nEm\nAgain', 'A Em'],
  ['Do    Sol\nLa la la\nLam\nMi amor', 'C G Am'],
  ['Hm   A\nEs war einmal\nEs', 'Bm A E♭'],
  ['Intro C G\nRiff 2: Am\nGuitar Bb F', 'C G Am B♭ F'],
  ['[A] | C | G |\nB: F', 'C G F'],
  ['[ch]Am[/ch] [ch]C[/ch]', 'Am C'],
  ['G la la la', 'G'],
  ['4/4 | E | A | slowly', 'E A'],
])('finds the chords of %j', (text, chords) => {
  expect(symbols(text)).toBe(chords);
});

test('a chord among words is not added, but is pointed out', () => {
  expect(parseChart('C\nthen D7 to the end').unread).toEqual([
    { line: 2, text: 'D7', cause: null },
  ]);
});
