import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import { SPACE } from '../../constants/tokens';
import FeedbackService from '../../services/FeedbackService';
import { usePlaybackStore } from '../../stores/playbackStore';
import { moveStep } from '../../stores/stepEdits';
import { useProgression } from '../../stores/voicedSteps';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import StepCard, { CELL_WIDTH } from './StepCard';
import { useScrollBlock } from './useScrollBlock';

const cellLayout = (_, index) => ({ length: CELL_WIDTH, offset: CELL_WIDTH * index, index });
const asKey = (stepId) => stepId;

/** The timeline: scroll it, long-press and drag a card, or swipe one up. It follows the playhead. */
export default function StepStrip({ id, selectedId, onOpen }) {
  const stepIds = useProgression(id, ({ steps }) => steps.map((step) => step.id));
  const { width } = useScreenShape();
  const box = useRef(null);
  const list = useRef(null);
  const listPan = useMemo(() => Gesture.Pan(), []);
  const lifted = useSharedValue(false);
  const lift = useCallback(() => {
    'worklet';
    lifted.set(true);
  }, [lifted]);
  useScrollBlock(box, lifted);

  const showStep = useStableCallback((stepId) => {
    const index = stepIds.indexOf(stepId);
    const offset = Math.max(0, (index + 1) * CELL_WIDTH - width / 2);
    if (index >= 0) list.current?.scrollToOffset({ offset, animated: false });
  });
  const selectedIndex = stepIds.indexOf(selectedId);
  useEffect(() => showStep(selectedId), [showStep, selectedId, selectedIndex]);
  // Following the playhead must not pull the timeline from under a finger or an open editor.
  const held = useRef(false);
  useEffect(
    () =>
      usePlaybackStore.subscribe(({ stepId }, before) => {
        if (stepId !== before.stepId && !held.current && !selectedId) showStep(stepId);
      }),
    [showStep, selectedId]
  );

  // Chords added at the end come into view.
  const known = useRef(stepIds);
  const showAdded = () => {
    const before = known.current;
    known.current = stepIds;
    if (stepIds[before.length - 1] === before.at(-1)) showStep(stepIds[before.length]);
  };

  const drop = ({ from, to }) => moveStep(id, from, to) && FeedbackService.tap();
  const renderCard = ({ item }) => (
    <StepCard
      progressionId={id}
      id={item}
      selected={item === selectedId}
      listPan={listPan}
      lifted={lifted}
      onOpen={onOpen}
    />
  );
  const hold = () => (held.current = true);
  const release = () => (held.current = false);

  return (
    <View
      ref={box}
      onTouchStart={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      style={styles.strip}
    >
      <ReorderableList
        ref={list}
        testID="timeline"
        horizontal
        data={stepIds}
        keyExtractor={asKey}
        renderItem={renderCard}
        getItemLayout={cellLayout}
        initialNumToRender={Math.ceil(width / CELL_WIDTH)}
        windowSize={3}
        panGesture={listPan}
        onDragStart={lift}
        onReorder={drop}
        onContentSizeChange={showAdded}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  cards: { paddingRight: SPACE.sm },
});
