import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { MAX_INVERSION, SPREADS } from '../../engine';
import { useLocks } from '../../stores/gate';
import { signed } from '../../utils/voicingText';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import Stepper from '../Stepper';

const INVERSIONS = Array.from({ length: MAX_INVERSION + 1 }, (_, inversion) => inversion);

/** How a chord lies on the keys. It has so many `inversions`, root position included. */
function ShapeControls({
  inversion,
  inversions,
  spread,
  octaveShift,
  hideInversion,
  hideSpread,
  onChange,
  onShift,
}) {
  const { t } = useTranslation();
  const locked = useLocks();
  return (
    <>
      {!hideInversion && (
        <ChipGroup
          label={t('chord.inversion')}
          columns={4}
          options={INVERSIONS.map((value) => ({
            value,
            label: t(`inversion.${value}`),
            locked: locked('inversion', value),
            disabled: value >= inversions,
          }))}
          selected={inversion}
          onSelect={(value) => onChange({ inversion: value })}
        />
      )}
      {!hideSpread && (
        <ChipGroup
          label={t('chord.spread')}
          columns={4}
          options={SPREADS.map((value) => ({
            value,
            label: t(`spread.${value}`),
            locked: locked('spread', value),
          }))}
          selected={spread}
          onSelect={(value) => onChange({ spread: value })}
        />
      )}
      <View style={styles.octave}>
        <AppText size="caption" color="muted">
          {t('chord.octave')}
        </AppText>
        <Stepper label={t('chord.octave')} locked={locked('octaveShift', 1)} onStep={onShift}>
          <AppText testID="octave" bold style={styles.value}>
            {signed(octaveShift)}
          </AppText>
        </Stepper>
      </View>
    </>
  );
}

export default memo(ShapeControls);

const styles = StyleSheet.create({
  octave: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: SPACE.xl, textAlign: 'center' },
});
