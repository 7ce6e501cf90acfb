// What a sheet says besides its chords and lyrics.

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

const SECTIONS = anyOf(`
  intro introduction introdução verse verso vers strophe couplet estrofa chorus refrain refrão coro
  estribillo pre-?chorus bridge ponte puente pont solo interlude instrumental riff break turnaround
  vamp tag coda outro ending final`);
const HEADINGS = anyOf(`
  title artist author album key tom tono tonart tonalité tonalidad capo capotraste kapo tuning
  afinação afinación stimmung tempo time flow`);

const NOTES = [
  /^\{.*\}$|^#/, // {title: Blues}, # a comment
  new RegExp(`^${HEADINGS}(?:\\s*[:=]|\\s[^[|]*$)`, 'i'), // Key: [G], Tuning E A D G B E
  /^[^:|[]{1,20} (?:key|used)\s*:/i, // Original key: G, Chords used: G C D
  /^(?:[a-h][#b]?\s?)?[|:]?(?=.*---)[-\dhpbrsvx/\\~|()*^.<>]{6,}(?:\s[^A-H]*)?$/i, // e|--0--2--|
  /(?:^|[\s:=([-])[x\d]{6}(?:$|[\s)\]])/i, // Am x02210
  /^(?:[^:]*:)?(?=.*U)[DUX\s|.,-]+$/i, // Strum: D D DU
];

const COUNT = '\\s*\\(?(?:[x×]\\s?\\d+|\\d+\\s?[x×])\\)?';
const LABELS = [
  new RegExp(`^${SECTIONS}(?: ?\\d(?![x×.]))?(?:${COUNT})?(?:\\s*[:-]|(?=[\\s|]|$))`, 'i'), // Verse 2
  /^(?:[^\s:|[\]]{1,20} ?){1,3}:(?!\|)/, // Guitar 1:
];
const SECTION_NAME = new RegExp(`^${SECTIONS}$`, 'i');

/** Whether a line is about the song, so that nothing on it is played. */
export const isNote = (line) => NOTES.some((pattern) => pattern.test(line));

/** The label that a line starts with, or ''. */
export const labelAtStart = (line) =>
  LABELS.map((pattern) => pattern.exec(line)?.[0]).find(Boolean) ?? '';

export const isSectionName = (text) => SECTION_NAME.test(text.trim());
