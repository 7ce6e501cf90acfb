import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { changeStep, changeStepChord, shiftStep, typeStepChord } from '../../stores/stepEdits';
import { spreadOf } from '../../stores/stepVoicing';
import { useScreenShape } from '../../utils/useScreenShape';
import ChordControls from '../chord/ChordControls';
import SymbolField from '../chord/SymbolField';
import DurationField from './DurationField';
import { heard } from './heard';
import StepActions from './StepActions';
import { useLeadingOptions } from './useLeadingOptions';

/** What is written at a step: its chord, length and place. Every change applies at once. */
export default function StepControls({ id, step, voiced, locked }) {
  const { wide } = useScreenShape();
  const options = useLeadingOptions(id);
  const stepId = step.id;
  const hasSpread = options.family === 'standard';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
      <View key={stepId} style={[styles.column, wide && styles.columns]}>
        <View style={[styles.row, wide && styles.fill]}>
          <SymbolField
            onChord={(chord) => heard(typeStepChord, id, stepId, chord)}
            style={styles.fill}
          />
          <StepActions id={id} stepId={stepId} locked={locked} />
        </View>
        <View style={wide && styles.fill}>
          <DurationField
            beats={step.durationBeats}
            locked={locked}
            onChange={(durationBeats) => changeStep(id, stepId, { durationBeats })}
          />
        </View>
      </View>
      {step.chord && (
        <ChordControls
          chord={voiced.chord}
          spread={hasSpread ? spreadOf(step, voiced, options) : null}
          hideSpread={!hasSpread}
          hideInversion={!options.bass}
          onChange={(changes) => changeStepChord(id, stepId, changes)}
          onShift={(direction) => shiftStep(id, stepId, direction)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  column: { gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
  fill: { flex: 1 },
});
