import { chordSymbol, noteNames } from '../engine';
import { voicePairs } from './voiceLines';

/**
 * A column of the voice lines in words:
 * "Bar 2, G7. left hand: G2 down 7 semitones. right hand: F3 held, B3 down 1 semitone (melody)"
 */
export function voiceLinesText(t, { bar, chord, voicing, before, pinned, melody, hands }) {
  const title = [t('designer.barTitle', { bar }), chord ? chordSymbol(chord) : t('step.rest')];
  if (!chord) return title.join(', ');
  const pairs = voicePairs(before, voicing.notes);
  const names = noteNames(chord, voicing.notes, { octaves: true });
  const motionOf = (note) => {
    const name = names[voicing.notes.indexOf(note)];
    const moves = pairs.filter(([, to]) => to === note).map(([from]) => note - from);
    const [move] = moves.sort((a, b) => Math.abs(a) - Math.abs(b));
    if (move === undefined) return name;
    const way = move === 0 ? 'held' : move > 0 ? 'up' : 'down';
    return t(`designer.${way}`, { name, count: Math.abs(move) });
  };
  const say = (note) => motionOf(note) + (note === melody ? ` (${t('designer.melody')})` : '');
  const list = (notes) => notes.map(say).join(', ');
  const playing = hands && Object.entries(hands).filter(([, notes]) => notes.length > 0);
  return [
    [...title, ...(pinned ? [t('designer.pinned')] : [])].join(', '),
    ...(playing
      ? playing.map(([hand, notes]) => `${t(`keyboard.${hand}`)}: ${list(notes)}`)
      : [list(voicing.notes)]),
  ].join('. ');
}
