import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { keyName, noteNames } from '../../engine';
import { KEYBOARD_NOTES } from '../../utils/keyLayout';
import PianoKey from './PianoKey';

const restingKeys = (spelling) =>
  KEYBOARD_NOTES.map((note) => (
    <PianoKey key={note} note={note} spoken={keyName(note, spelling)} />
  ));

/** Every key, with a voicing's lit. The rest are the same elements each time, so React skips them. */
export default function PianoKeys({ chord, voicing, showHands }) {
  const { t } = useTranslation();
  const spelling = chord?.spelling;
  const keys = useMemo(() => restingKeys(spelling), [spelling]);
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
