import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { EXTENSIONS } from '../../engine';
import { useScreenShape } from '../../utils/useScreenShape';
import BasicControls from './BasicControls';
import { MAIN_ALTERATIONS } from './chordOptions';
import MoreControls from './MoreControls';
import ShapeControls from './ShapeControls';
import ToneChips from './ToneChips';

/** Every control of a ChordSpec. `onChange` gets an edit for tryEdit. See ShapeControls too. */
export default function ChordControls({ chord, onChange, ...shape }) {
  const { wide } = useScreenShape();
  const column = [styles.column, wide && styles.half];
  return (
    <View style={[styles.column, wide && styles.columns]}>
      <View style={column}>
        <BasicControls chord={chord} onChange={onChange} />
      </View>
      <View style={column}>
        <View style={styles.tones}>
          <ToneChips field="extensions" tones={EXTENSIONS} chord={chord} onChange={onChange} />
          <ToneChips
            field="alterations"
            tones={MAIN_ALTERATIONS}
            chord={chord}
            onChange={onChange}
          />
        </View>
        <ShapeControls chord={chord} onChange={onChange} {...shape} />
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
