import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DURATION_BEATS } from '../../constants/limits';
import { SPACE } from '../../constants/tokens';
import { asPartOf } from '../../stores/undoStore';
import { readBeats } from '../../utils/typedText';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import Field from '../Field';
import Stepper from '../Stepper';

/**
 * A step's length in beats. Typed text applies while it is a valid length, and otherwise the length
 * is what it was before typing: the 2 of "20" does not stay. All of it is one step to undo.
 */
export default function DurationField({ beats, locked, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  // Undo has changed the length under the text.
  if (typed && typed.beats !== beats) setTyped(null);
  const invalid = typed !== null && typed.text.trim() !== '' && readBeats(typed.text) === null;
  const edit = (text) => {
    const start = typed?.start ?? { beats };
    const meant = readBeats(text) ?? start.beats;
    if (asPartOf(start, () => onChange(meant))) setTyped({ text, beats: meant, start });
  };
  const step = (direction) => {
    setTyped(null);
    onChange(beats + direction * DURATION_BEATS.step);
  };
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <AppText size="caption" color="muted" style={styles.label}>
          {t('step.duration')}
        </AppText>
        <Stepper
          label={t('step.duration')}
          locked={locked}
          canDecrease={beats > DURATION_BEATS.min}
          canIncrease={beats < DURATION_BEATS.max}
          onStep={step}
        >
          <Field
            label={t('step.duration')}
            inputMode="decimal"
            selectTextOnFocus
            invalid={invalid}
            value={typed?.text ?? t('common.number', { value: beats })}
            onChangeText={edit}
            onBlur={() => !invalid && setTyped(null)}
            style={styles.field}
          />
        </Stepper>
      </View>
      <ErrorText>{invalid && t('step.badDuration', DURATION_BEATS)}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  field: { width: 64, textAlign: 'center' },
});
