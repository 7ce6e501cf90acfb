import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { READING_WIDTH, SPACE } from '../../constants/tokens';
import { keyName } from '../../engine';
import { rangeOf } from '../../utils/keyLayout';
import { nameWithOctave } from '../../utils/voicingText';
import Button from '../Button';
import ChordReadout from './ChordReadout';
import Keyboard61 from './Keyboard61';
import NoteTools from './NoteTools';
import Readout from './Readout';
import { useNoteDraft } from './useNoteDraft';

/** What to call notes that are too few for a chord: nothing, a note, or an interval. */
function fewNotes(t, notes, names) {
  if (notes.length === 0) return { title: t('notes.none'), remarks: t('notes.noneHint') };
  const semitones = (notes.at(-1) - notes[0]) % 12;
  const title = notes.length === 1 ? t('notes.one') : t(`interval.${semitones}`);
  return { title, names: names.join('  ') };
}

/**
 * Edits a chord's voicing on the keys. It stands in for the readout, the keyboard and the controls,
 * and `compact` puts the keys first, as in a sheet. `onChange({ chord, notes })` gives whether it
 * took them, and is called only with notes that have a name. With `hasMelody`, the top note need
 * not belong to the chord. `children` follow the controls.
 */
export default function NoteEditor({ compact, onDone, children, ...edited }) {
  const { t } = useTranslation();
  const draft = useNoteDraft(edited);
  const { chord, notes, marked } = draft;
  const [range] = useState(() => rangeOf([edited.voicing]));
  const voicing = chord ? edited.voicing : notes.length > 0 ? { notes } : undefined;
  const nameOf = (note) =>
    chord ? nameWithOctave(chord, note) : keyName(note, edited.chord.spelling);

  const done = (
    <Button iconOnly kind="primary" icon={Check} label={t('common.done')} onPress={onDone} />
  );
  const tools = (
    <ScrollView style={styles.fill} contentContainerStyle={styles.tools}>
      <NoteTools draft={draft} nameOf={nameOf} />
      {children}
    </ScrollView>
  );
  return (
    <>
      {!compact && tools}
      {chord && notes.length > 2 ? (
        <ChordReadout chord={chord} voicing={voicing}>
          {done}
        </ChordReadout>
      ) : (
        <Readout {...fewNotes(t, notes, notes.map(nameOf))} notes={notes}>
          {done}
        </Readout>
      )}
      <Keyboard61
        steady
        chord={chord}
        voicing={voicing}
        range={range}
        compact={compact}
        markedNote={marked}
        onKey={draft.toggle}
      />
      {compact && tools}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
