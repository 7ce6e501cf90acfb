import { memo, useCallback, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import PitchScale from './PitchScale';
import StepCell from './StepCell';
import { CARD_HEIGHT, GUTTER } from './timelineLayout';
import { useCardDrag } from './useCardDrag';
import { useFollow } from './useFollow';
import { useScrollBlock } from './useScrollBlock';

/** The cards over their voice lines: scroll them, long-press and drag a card, or swipe one up. */
function StepStrip({ id, count, cellWidth, viewWidth, scrollX, editing, onOpen }) {
  // The list holds places and not steps, so that only a change in their number redraws it.
  const places = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  const box = useRef(null);
  const list = useRef(null);
  const cellsInView = Math.ceil(viewWidth / cellWidth);
  const { lifted, viewsDragged, ...drag } = useCardDrag(id, viewWidth, cellsInView);
  useScrollBlock(box, lifted);
  const { touches, showAdded } = useFollow({ id, list, cellWidth, viewWidth, scrollX, editing });
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));

  // Half a view is ready on each side for scrolling, but not under the sheet, where edits matter more.
  const viewsAhead = editing ? 0 : 0.5;
  const cellLayout = useCallback(
    (_, index) => ({ length: cellWidth, offset: cellWidth * index, index }),
    [cellWidth]
  );
  const renderCell = useCallback(
    ({ index }) => (
      <StepCell
        progressionId={id}
        index={index}
        width={cellWidth}
        listPan={drag.panGesture}
        lifted={lifted}
        onOpen={onOpen}
      />
    ),
    [cellWidth, drag.panGesture, id, lifted, onOpen]
  );

  return (
    <PitchScale id={id} ref={box} {...touches} style={styles.strip}>
      <ReorderableList
        ref={list}
        testID="timeline"
        horizontal
        strictMode
        showsHorizontalScrollIndicator={false}
        data={places}
        keyExtractor={String}
        renderItem={renderCell}
        getItemLayout={cellLayout}
        initialNumToRender={cellsInView}
        // A dragged card is drawn by the cell that it left.
        windowSize={1 + 2 * (viewsAhead + viewsDragged)}
        {...drag}
        onScroll={onScroll}
        onContentSizeChange={showAdded}
        style={styles.list}
      />
    </PitchScale>
  );
}

export default memo(StepStrip);

const styles = StyleSheet.create({
  strip: { flex: 1, minHeight: CARD_HEIGHT },
  list: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
});
