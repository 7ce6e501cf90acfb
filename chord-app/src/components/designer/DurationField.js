import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DURATION_BEATS } from '../../constants/limits';
import { SPACE } from '../../constants/tokens';
import { readBeats } from '../../utils/typedText';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import Field from '../Field';
import Stepper from '../Stepper';

/** A step's length in beats. A typed length applies as soon as it is a valid one. */
export default function DurationField({ beats, locked, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const invalid = typed !== null && typed.trim() !== '' && readBeats(typed) === null;
  const edit = (text) => {
    const read = readBeats(text);
    const refused = read !== null && !onChange(read);
    setTyped(refused ? null : text);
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
        <Stepper label={t('step.duration')} locked={locked} onStep={step}>
          <Field
            label={t('step.duration')}
            inputMode="decimal"
            selectTextOnFocus
            invalid={invalid}
            value={typed ?? t('common.number', { value: beats })}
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
