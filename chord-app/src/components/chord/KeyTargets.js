import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { keyName, LOWEST_NOTE, noteNames } from '../../engine';
import { BLACK_KEY_SCALE, keyBox, KEYBOARD_NOTES, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { KeyTarget } from './keyInput';

const percent = (share) => `${100 * share}%`;

const PLACES = KEYBOARD_NOTES.map((note) => {
  const { black, left, width } = keyBox(note, LOWEST_NOTE);
  return {
    position: 'absolute',
    top: 0,
    left: percent(left / WHITE_KEY_COUNT),
    width: percent(width / WHITE_KEY_COUNT),
    height: percent(black ? BLACK_KEY_SCALE : 1),
    zIndex: Number(black),
  };
});

const Target = memo(KeyTarget);

/** An empty button over each key, for screen readers and the Tab key. Fingers do not use them. */
export default function KeyTargets({ chord, voicing, markedNote, hands, onActivate }) {
  const { t } = useTranslation();
  const lit = voicing?.notes ?? [];
  const names = chord && noteNames(chord, lit, { octaves: true });

  function spoken(note) {
    const index = lit.indexOf(note);
    const words = [names?.[index] ?? keyName(note, chord?.spelling)];
    if (index >= 0) {
      words.push(t(note === voicing.bass ? 'keyboard.bass' : 'keyboard.tone'));
      const hand = ['left', 'right'].find((side) => hands?.[side].includes(note));
      if (hand) words.push(t(`keyboard.${hand}`));
    }
    if (note === markedNote) words.push(t('keyboard.marked'));
    return words.join(', ');
  }

  return KEYBOARD_NOTES.map((note, index) => (
    <Target
      key={note}
      note={note}
      spoken={spoken(note)}
      testID={lit.includes(note) ? `key-${note}-lit` : `key-${note}`}
      place={PLACES[index]}
      onActivate={onActivate}
    />
  ));
}
