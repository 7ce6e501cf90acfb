import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import { TOUCH_TARGET } from '../../constants/tokens';
import { useProgression, voicedSteps } from '../../stores/voicedSteps';
import { rangeOf } from '../../utils/keyLayout';
import PitchGrid from './PitchGrid';
import StepCell from './StepCell';
import { CARD_HEIGHT, GUTTER } from './timelineLayout';
import { useCardDrag } from './useCardDrag';
import { useFollow } from './useFollow';
import { useScrollBlock } from './useScrollBlock';

// The scale grows by this many semitones at a time, so that most edits redraw only their own steps.
const SCALE_STEP = 3;

const asKey = (stepId) => stepId;

function scaleRange(record) {
  const [low, high] = rangeOf(voicedSteps(record).map((each) => each.voicing));
  return [Math.floor(low / SCALE_STEP) * SCALE_STEP, Math.ceil(high / SCALE_STEP) * SCALE_STEP];
}

/** The cards over their voice lines: scroll them, long-press and drag a card, or swipe one up. */
function StepStrip({ id, cellWidth, viewWidth, scrollX, editing, onOpen }) {
  const stepIds = useProgression(id, ({ steps }) => steps.map((step) => step.id));
  const [low, high] = useProgression(id, scaleRange);
  const [height, setHeight] = useState(0);
  const scale = useMemo(
    () => (height >= TOUCH_TARGET ? { low, high, height } : null),
    [low, high, height]
  );
  const box = useRef(null);
  const list = useRef(null);
  const cellsInView = Math.ceil(viewWidth / cellWidth);
  const { lifted, ...drag } = useCardDrag(id, viewWidth, cellsInView);
  useScrollBlock(box, lifted);
  const { touches, showAdded } = useFollow({
    list,
    stepIds,
    cellWidth,
    viewWidth,
    scrollX,
    editing,
  });
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));

  const cellLayout = useCallback(
    (_, index) => ({ length: cellWidth, offset: cellWidth * index, index }),
    [cellWidth]
  );
  const renderCell = useCallback(
    ({ item }) => (
      <StepCell
        progressionId={id}
        id={item}
        width={cellWidth}
        scale={scale}
        listPan={drag.panGesture}
        lifted={lifted}
        onOpen={onOpen}
      />
    ),
    [cellWidth, drag.panGesture, id, lifted, onOpen, scale]
  );

  return (
    <View
      ref={box}
      testID="strip"
      {...touches}
      onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height) - CARD_HEIGHT)}
      style={styles.strip}
    >
      {scale && <PitchGrid scale={scale} />}
      <ReorderableList
        ref={list}
        testID="timeline"
        horizontal
        strictMode
        showsHorizontalScrollIndicator={false}
        data={stepIds}
        keyExtractor={asKey}
        renderItem={renderCell}
        getItemLayout={cellLayout}
        initialNumToRender={cellsInView}
        {...drag}
        onScroll={onScroll}
        onContentSizeChange={showAdded}
        style={styles.list}
      />
    </View>
  );
}

export default memo(StepStrip);

const styles = StyleSheet.create({
  strip: { flex: 1, minHeight: CARD_HEIGHT },
  list: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
});
