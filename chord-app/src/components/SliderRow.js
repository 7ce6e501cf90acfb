import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE, TOUCH_TARGET } from '../constants/tokens';
import { asPartOf } from '../stores/undoStore';
import AppText from './AppText';
import Stepper from './Stepper';
import Tappable from './Tappable';
import { useSlideGuard } from './useSlideGuard';

/**
 * A labelled slider over `{ min, max, step }`, with buttons for fine steps and for keyboards. One
 * drag undoes as one edit. While it would do nothing, `whyDisabled` stands in its place.
 */
export default function SliderRow({ label, readout, range, value, locked, whyDisabled, onChange }) {
  const { t } = useTranslation();
  const { min, max, step } = range;
  const drag = useRef(null);
  const row = useRef(null);
  useSlideGuard(row);
  const change = (next) => {
    const snapped = Number((Math.round(next / step) * step).toFixed(2));
    const clamped = Math.min(max, Math.max(min, snapped));
    if (locked || clamped !== value) onChange(clamped);
  };
  return (
    <View ref={row}>
      <View style={styles.labels}>
        <AppText size="small">{label}</AppText>
        <AppText size="small" color={whyDisabled ? 'muted' : 'teal'} bold>
          {readout}
        </AppText>
      </View>
      {whyDisabled ? (
        <AppText size="caption" color="muted" style={styles.why}>
          {whyDisabled}
        </AppText>
      ) : (
        <Stepper
          label={label}
          locked={locked}
          canDecrease={value > min}
          canIncrease={value < max}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  why: { minHeight: TOUCH_TARGET, paddingTop: SPACE.xs },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
