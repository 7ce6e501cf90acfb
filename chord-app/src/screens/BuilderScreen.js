import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BuilderActions from '../components/chord/BuilderActions';
import BuilderBody from '../components/chord/BuilderBody';
import BuilderNotes from '../components/chord/BuilderNotes';
import SymbolField from '../components/chord/SymbolField';
import { useTypedChord } from '../components/chord/useTypedChord';
import ErrorText from '../components/ErrorText';
import Page from '../components/Page';
import { SPACE } from '../constants/tokens';
import {
  changeChord,
  currentChord,
  mayEditNotes,
  shiftChord,
  startNewChord,
  typeChord,
  useCurrentChord,
} from '../stores/chordStore';
import { playChord } from '../stores/playbackStore';
import { useStableCallback } from '../utils/useStableCallback';
import { useWhileFocused } from '../utils/useWhileFocused';

/** The Builder tab, or with an `insertInto` progression the Designer's way to add a chord. */
export default function BuilderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insertInto = route.params?.insertInto;
  useLayoutEffect(() => (insertInto ? startNewChord() : undefined), [insertInto]);
  const current = useWhileFocused(useCurrentChord());
  const [editing, setEditing] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setEditing(false)), [navigation]);

  const typed = useTypedChord((chord) => {
    setEditing(false);
    return typeChord(chord);
  }, current);
  // Whatever is tapped acts on a symbol that was typed without Enter.
  const takeTyped = useStableCallback(typed.take);
  const handlers = {
    onChange: useStableCallback(typed.before(changeChord)),
    onShift: useStableCallback(typed.before(shiftChord)),
    onPlay: useStableCallback(typed.before(() => playChord(currentChord().voicing.notes))),
    onEditNotes: useStableCallback(() => setEditing(takeTyped() && mayEditNotes())),
  };

  return (
    <Page
      title={t(insertInto ? 'designer.addChord' : 'tabs.Builder')}
      onBack={insertInto && navigation.goBack}
      action={<SymbolField typed={typed} style={styles.field} />}
    >
      <ErrorText style={styles.error}>{typed.error}</ErrorText>
      {editing ? (
        <BuilderNotes current={current} onDone={() => setEditing(false)} />
      ) : (
        <>
          <BuilderBody current={current} {...handlers} />
          <BuilderActions navigation={navigation} insertInto={insertInto} takeTyped={takeTyped} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 0, width: '48%', maxWidth: 280 },
  error: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
