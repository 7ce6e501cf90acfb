import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HIGHEST_NOTE, isBlackKey, keyName, LOWEST_NOTE, noteNames, pitchName } from '../../engine';
import { notesBetween } from '../../utils/keyLayout';
import PianoKey from './PianoKey';

const NOTES = notesBetween(LOWEST_NOTE, HIGHEST_NOTE);
// The narrowest keys that have room for a letter, and for C's octave number as well.
const LETTER_WIDTH = 18;
const OCTAVE_WIDTH = 22;

function restingLabel(note, keyWidth) {
  if (isBlackKey(note) || keyWidth < LETTER_WIDTH) return null;
  return (note % 12 === 0 && keyWidth >= OCTAVE_WIDTH ? keyName : pitchName)(note, 'flat');
}

const restingKeys = (spelling, keyWidth, showLabels) =>
  NOTES.map((note) => (
    <PianoKey
      key={note}
      note={note}
      spoken={keyName(note, spelling)}
      label={showLabels && restingLabel(note, keyWidth)}
    />
  ));

/** Every key, with a voicing's lit. The rest are the same elements each time, so React skips them. */
export default function PianoKeys({ chord, voicing, keyWidth, showLabels, showHands }) {
  const { t } = useTranslation();
  const spelling = chord?.spelling;
  const keys = useMemo(
    () => restingKeys(spelling, keyWidth, showLabels),
    [spelling, keyWidth, showLabels]
  );
  if (!voicing) return keys;

  const names = noteNames(chord, voicing.notes, { octaves: true });
  const hands = { left: `, ${t('keyboard.left')}`, right: `, ${t('keyboard.right')}` };
  const roles = [t('keyboard.bass'), t('keyboard.tone')];
  return keys.map((key) => {
    const index = voicing.notes.indexOf(key.props.note);
    if (index < 0) return key;
    const hand = showHands ? hands[index < voicing.hands.left.length ? 'left' : 'right'] : '';
    return (
      <PianoKey
        key={key.key}
        {...key.props}
        lit
        spoken={`${names[index]}, ${roles[Math.min(index, 1)]}${hand}`}
      />
    );
  });
}
