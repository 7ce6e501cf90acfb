import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { changeStep, changeStepChord, shiftStep, typeStepChord } from '../../stores/stepEdits';
import { spreadOf } from '../../stores/stepVoicing';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import ChordControls from '../chord/ChordControls';
import SymbolField from '../chord/SymbolField';
import { useTypedChord } from '../chord/useTypedChord';
import ErrorText from '../ErrorText';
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
  const typed = useTypedChord((chord) => heard(typeStepChord, id, stepId, chord), step);
  const change = useStableCallback(typed.before((edit) => changeStepChord(id, stepId, edit)));
  const shift = useStableCallback(typed.before((direction) => shiftStep(id, stepId, direction)));
  // Leaving a step takes a symbol that was typed for it without Enter.
  const leave = useStableCallback(typed.before(() => {}));
  useLayoutEffect(() => leave, [leave, stepId]);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
      <View style={[styles.column, wide && styles.columns]}>
        <View style={wide && styles.fill}>
          <View style={styles.row}>
            <SymbolField typed={typed} style={styles.fill} />
            <StepActions id={id} stepId={stepId} locked={locked} />
          </View>
          <ErrorText>{typed.error}</ErrorText>
        </View>
        <View style={wide && styles.fill}>
          <DurationField
            key={stepId}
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
          onChange={change}
          onShift={shift}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  column: { gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  row: { flexDirection: 'row', gap: SPACE.xs },
  fill: { flex: 1 },
});
