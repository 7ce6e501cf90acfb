import { createMemo } from '../../memo.js';
import { ALTERATIONS, CONFLICTS, EXTENSIONS, hasConflict, WRITTEN_FORMS } from '../chordSpec.js';
import { FIFTHS } from '../degrees.js';
import { BASES, formsOf, stackOf } from '../stack.js';
import { readDegrees } from './readDegrees.js';

const remember = createMemo(512);

// Degrees that no ChordSpec holds together, and the name that gives the same key. Each row is
// [degree, its other name, degrees that must be there, degrees that must not].
const RESPELLINGS = [
  ['#5', 'b13', ['b5'], []],
  ['2', '9', ['4'], []],
  ['bb7', '13', ['7'], []],
  ['6', '13', ['b7'], ['13']],
  ['6', '13', ['7'], []],
  ['13', '6', [], ['bb7', 'b7', '7']],
];
const CLASHES = [...CONFLICTS.map((pair) => pair.map(String)), ['b7', '7']];

// The largest base that fits is the one a musician means: C7(13) is 7 with 13, not maj with 13.
const LARGEST_FIRST = BASES.slice().sort((a, b) => b.tones.length - a.tones.length);

/** The fields of a ChordSpec that give exactly these degrees, or null. */
function matchDegrees(ids) {
  const hasFifth = FIFTHS.some((tone) => ids.has(tone.id));
  let best = null;
  for (const { fields, tones } of LARGEST_FIRST) {
    if (best && tones.length < best.size) break;
    if (!tones.every((tone) => ids.has(tone.id) || FIFTHS.includes(tone))) continue;
    const beyondBase = (id) => ids.has(`${id}`) && !tones.some((tone) => tone.id === id);
    const type = {
      ...fields,
      ...(!hasFifth && { omit: [...(fields.omit ?? []), 5] }),
      extensions: EXTENSIONS.filter(beyondBase),
      alterations: ALTERATIONS.filter(beyondBase),
    };
    const stack = stackOf(type);
    const fits = stack.length === ids.size && stack.every((tone) => ids.has(tone.id));
    const simpler = !best || type.alterations.length < best.type.alterations.length;
    if (fits && simpler && !hasConflict(type)) best = { type, size: tones.length };
  }
  return ids.size > 1 && best ? best.type : null;
}

function matchRespelled(ids) {
  const has = (id) => ids.has(id);
  for (const [id, otherName, present, absent] of RESPELLINGS) {
    if (present.every(has) && !absent.some(has) && ids.delete(id)) ids.add(otherName);
  }
  return matchDegrees(ids);
}

function read(text, habits) {
  const { ids, written, problem } = readDegrees(text, habits);
  if (problem) return { problem };
  const type = matchDegrees(ids) ?? matchRespelled(ids);
  if (!type) {
    const parts = CLASHES.find((pair) => pair.every((id) => ids.has(id)));
    const named = parts?.map((id) => ({ b7: '7', 7: 'maj7' })[id] ?? id);
    return { problem: { reason: parts ? 'conflict' : 'tones', parts: named ?? [] } };
  }
  const forms = formsOf({ ...type, written: WRITTEN_FORMS.filter((f) => written.includes(f)) });
  return { type: forms.length > 0 ? { ...type, written: forms } : type };
}

/** The ChordSpec fields that the text after a root stands for, as `{ type }`, or the `{ problem }`. */
export const readType = (text, habits) =>
  remember(`${habits.minor} ${habits.plusIsMajor} ${text}`, () => read(text, habits));
