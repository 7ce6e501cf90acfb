import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, tonicOf } from '../../engine';
import { transposeProgression } from '../../stores/stepEdits';
import { useProgression } from '../../stores/voicedSteps';
import AppText from '../AppText';
import Stepper from '../Stepper';

function keyName({ steps }) {
  const tonic = tonicOf(steps);
  return tonic && chordSymbol(tonic);
}

/** The progression's likeliest key, between buttons that move it by a semitone. */
function KeyControl({ id, locked }) {
  const { t } = useTranslation();
  const key = useProgression(id, keyName);
  if (!key) return null;
  return (
    <Stepper
      label={t('designer.key')}
      locked={locked}
      onStep={(direction) => transposeProgression(id, direction)}
    >
      <View style={styles.value}>
        <AppText size="caption" color="muted" maxFontSizeMultiplier={1.15}>
          {t('designer.key')}
        </AppText>
        <AppText
          testID="key"
          aria-live="polite"
          size="small"
          music
          bold
          maxFontSizeMultiplier={1.15}
        >
          {key}
        </AppText>
      </View>
    </Stepper>
  );
}

export default memo(KeyControl);

const styles = StyleSheet.create({
  value: { minWidth: SPACE.xxl, marginHorizontal: -SPACE.xs, alignItems: 'center' },
});
