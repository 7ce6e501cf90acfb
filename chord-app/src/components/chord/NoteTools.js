import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, HIGHEST_NOTE, LOWEST_NOTE } from '../../engine';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';

const MOVES = [
  ['down', -12, ArrowDown],
  ['up', 12, ArrowUp],
];

/** The controls of a note `draft` beside the keys. `nameOf` gives a note's name with its octave. */
export default function NoteTools({ draft, nameOf }) {
  const { t } = useTranslation();
  const { notes, names, chord, marked } = draft;
  const moveButton = ([way, semitones, icon]) => {
    const to = marked + semitones;
    return (
      <Button
        key={way}
        iconOnly
        icon={icon}
        label={t(`notes.${way}`)}
        disabled={!marked || to < LOWEST_NOTE || to > HIGHEST_NOTE || notes.includes(to)}
        onPress={() => draft.moveTo(to)}
      />
    );
  };
  return (
    <>
      <View style={styles.row}>
        <AppText size="small" color="muted" style={styles.fill}>
          {t('notes.hint')}
        </AppText>
        <Button label={t('notes.clear')} disabled={notes.length === 0} onPress={draft.clear} />
      </View>
      {notes.length > 0 && (
        <View style={styles.group}>
          <View style={styles.row}>
            <AppText size="caption" color="muted" style={[styles.fill, styles.label]}>
              {t('notes.move')}
            </AppText>
            {MOVES.map(moveButton)}
          </View>
          <ChipGroup
            label={t('notes.move')}
            hideLabel
            music
            options={notes.map((value) => ({ value, label: nameOf(value) }))}
            selected={marked}
            onSelect={draft.mark}
          />
        </View>
      )}
      {chord && (
        <ChipGroup
          label={t('notes.names')}
          music
          options={names.map((value) => ({ value, label: chordSymbol(value) }))}
          selected={chord}
          onSelect={draft.rename}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  group: { gap: SPACE.xs },
  label: { alignSelf: 'flex-end' },
  fill: { flex: 1 },
});
