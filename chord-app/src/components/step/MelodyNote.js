import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { nameWithOctave, wrappable } from '../../utils/voicingText';
import AppText from '../AppText';

/** A step's top note over its chord. Without a `step` it only keeps its place in the row. */
export default function MelodyNote({ step, isCurrent }) {
  if (!step) return <View style={styles.note} />;
  return (
    <View style={[styles.note, isCurrent && styles.current]}>
      <AppText
        testID={isCurrent ? 'top-note' : undefined}
        color={isCurrent ? 'gold' : 'muted'}
        music
        bold
      >
        {step.topNote === null ? '–' : nameWithOctave(step.chord, step.topNote)}
      </AppText>
      <AppText size="caption" color={isCurrent ? 'text' : 'muted'} music style={styles.symbol}>
        {wrappable(chordSymbol(step.chord))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flex: 1,
    maxWidth: 160,
    alignItems: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: COLORS.clear,
    borderRadius: RADIUS.sm,
  },
  current: { borderColor: COLORS.lilac, backgroundColor: COLORS.raised },
  symbol: { textAlign: 'center' },
});
