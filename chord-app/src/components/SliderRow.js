import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, TOUCH_TARGET } from '../constants/tokens';
import { asPartOf } from '../stores/undoStore';
import AppText from './AppText';
import Stepper from './Stepper';
import Tappable from './Tappable';

/**
 * A labelled slider over `{ min, max, step }`, with buttons for fine steps and for keyboards. One
 * drag undoes as one edit.
 */
export default function SliderRow({ label, readout, range, value, locked, onChange }) {
  const { t } = useTranslation();
  const { min, max, step } = range;
  const drag = useRef(null);
  const change = (next) => {
    const snapped = Number((Math.round(next / step) * step).toFixed(2));
    const clamped = Math.min(max, Math.max(min, snapped));
    if (locked || clamped !== value) onChange(clamped);
  };
  return (
    <View>
      <View style={styles.labels}>
        <AppText size="small">{label}</AppText>
        <AppText size="small" color="teal" bold>
          {readout}
        </AppText>
      </View>
      <Stepper
        label={label}
        locked={locked}
        onStep={(direction) => change(value + direction * step)}
      >
        <View style={styles.track}>
          <Slider
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={readout}
            disabled={locked}
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            onSlidingStart={() => (drag.current = {})}
            onValueChange={(next) => asPartOf(drag.current, () => change(next))}
            onSlidingComplete={() => (drag.current = null)}
            minimumTrackTintColor={COLORS.lilac}
            maximumTrackTintColor={COLORS.control}
            thumbTintColor={COLORS.lilac}
            style={styles.slider}
          />
          {locked && (
            <Tappable
              aria-label={t('common.locked', { label })}
              onPress={() => change(value)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
