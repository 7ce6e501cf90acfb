import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { EXTENSIONS, inversionCount } from '../../engine';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import { MAIN_ALTERATIONS } from './chordOptions';
import MoreControls from './MoreControls';
import QualityChips from './QualityChips';
import RootChips from './RootChips';
import ShapeControls from './ShapeControls';
import ToneChips from './ToneChips';

/**
 * Every control of a ChordSpec. `onChange` gets an edit for tryEdit, and `onShift` -1 or 1.
 * `inversion` and `spread` are what to show as chosen, if that is not the chord's own; null is none.
 * Each part gets only the fields that it shows, so that an edit redraws no other.
 */
export default function ChordControls({
  chord,
  inversion = 'bass' in chord ? null : chord.inversion,
  spread = chord.spread,
  hideInversion,
  hideSpread,
  ...handlers
}) {
  const { wide } = useScreenShape();
  const onChange = useStableCallback(handlers.onChange);
  const onShift = useStableCallback(handlers.onShift);
  const { root, spelling, quality, extensions, alterations, octaveShift } = chord;
  const tones = { extensions, alterations, onChange };
  const shape = { inversion, spread, octaveShift, hideInversion, hideSpread, onChange, onShift };
  const column = [styles.column, wide && styles.half];
  return (
    <View style={[styles.column, wide && styles.columns]}>
      <View style={column}>
        <RootChips root={root} spelling={spelling} onChange={onChange} />
        <QualityChips quality={quality} onChange={onChange} />
      </View>
      <View style={column}>
        <View style={styles.tones}>
          <ToneChips field="extensions" tones={EXTENSIONS} {...tones} />
          <ToneChips field="alterations" tones={MAIN_ALTERATIONS} {...tones} />
        </View>
        <ShapeControls inversions={inversionCount(chord)} {...shape} />
        <MoreControls chord={chord} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  tones: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  half: { flex: 1 },
});
