import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, tonicOf } from '../../engine';
import { transposeProgression } from '../../stores/stepEdits';
import { useProgression } from '../../stores/voicedSteps';
import AppText from '../AppText';
import Stepper from '../Stepper';

/** The progression's likeliest key, between buttons that move it by a semitone. */
export default function KeyControl({ id, locked }) {
  const { t } = useTranslation();
  const steps = useProgression(id, (record) => record.steps);
  const tonic = steps && tonicOf(steps);
  if (!tonic) return null;
  return (
    <View style={styles.row}>
      <AppText size="caption" color="muted">
        {t('designer.key')}
      </AppText>
      <Stepper
        label={t('designer.key')}
        locked={locked}
        onStep={(direction) => transposeProgression(id, direction)}
      >
        <AppText testID="key" aria-live="polite" music bold style={styles.value}>
          {chordSymbol(tonic)}
        </AppText>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: SPACE.xxl, textAlign: 'center' },
});
