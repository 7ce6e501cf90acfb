import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { changeChord, shiftChord, useCurrentChord } from '../../stores/chordStore';
import { useWhileFocused } from '../../utils/useWhileFocused';
import ChordControls from './ChordControls';
import ChordReadout from './ChordReadout';
import Keyboard61 from './Keyboard61';

/** The current chord: its controls, which scroll, over its symbol and keys, which stay in view. */
export default function BuilderBody() {
  const { chord, voicing } = useWhileFocused(useCurrentChord());
  // The symbol and keys answer a tap first; the many chips follow a frame later.
  const settled = useDeferredValue(chord);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
        <ChordControls chord={settled} onChange={changeChord} onShift={shiftChord} />
      </ScrollView>
      <ChordReadout chord={chord} voicing={voicing} />
      <Keyboard61 chord={chord} voicing={voicing} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
