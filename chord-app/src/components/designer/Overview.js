import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COLORS, RADIUS, TOUCH_TARGET } from '../../constants/tokens';
import { chooseStep, useChosenStep } from '../../stores/chosenStep';
import { usePlaybackStore } from '../../stores/playbackStore';
import { recordOf } from '../../stores/progressionsStore';
import { useStep } from '../../stores/voicedSteps';
import OverviewMap from './OverviewMap';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// For each screen reader's action and each key, how many steps it moves.
const MOVES = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity,
};

const placeOf = ({ index, bar }) => ({ index, bar });

/** The whole progression in a strip, with a frame round what shows. A touch chooses the step under it. */
function Overview({ id, count, cellWidth, viewWidth, scrollX }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const chosen = useStep(id, useChosenStep(), placeOf);
  const playing = useStep(
    id,
    usePlaybackStore((state) => state.stepId),
    placeOf
  );
  const { index, bar } = chosen ?? { index: 0, bar: 1 };
  const stepWidth = width / count;
  const frame = useAnimatedStyle(() => ({
    transform: [{ translateX: (scrollX.get() / cellWidth) * stepWidth }],
  }));

  const choose = (at) => chooseStep(recordOf(id).steps[Math.max(0, Math.min(count - 1, at))].id);
  const touch = ({ nativeEvent }) => choose(Math.floor(nativeEvent.locationX / stepWidth));
  const move = (name) => name in MOVES && choose(index + MOVES[name]);
  const mark = (place, color) =>
    place && (
      <View
        style={[styles.mark, { left: (place.index + 0.5) * stepWidth - 1, backgroundColor: color }]}
      />
    );
  return (
    <View
      testID="overview"
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('designer.overview')}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={t('designer.barTitle', { bar })}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
      onKeyDown={({ key }) => move(key)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={touch}
      onResponderMove={touch}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.overview}
    >
      <OverviewMap id={id} width={width} />
      <Animated.View
        style={[styles.frame, { width: Math.min(count, viewWidth / cellWidth) * stepWidth }, frame]}
      />
      {mark(chosen, COLORS.lilac)}
      {mark(playing, COLORS.teal)}
    </View>
  );
}

export default memo(Overview);

const styles = StyleSheet.create({
  overview: {
    flex: 1,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    borderRadius: RADIUS.key,
    backgroundColor: COLORS.panel,
  },
  frame: {
    position: 'absolute',
    height: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: COLORS.lilac,
    borderRadius: RADIUS.key,
    backgroundColor: COLORS.chosenWash,
  },
  mark: { position: 'absolute', width: 2, height: TOUCH_TARGET },
});
