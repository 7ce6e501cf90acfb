import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, noteNames } from '../../engine';
import FeedbackService from '../../services/FeedbackService';
import { usePlaybackStore } from '../../stores/playbackStore';
import { deleteStep, moveStep } from '../../stores/stepEdits';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import StepCard, { CELL_WIDTH } from './StepCard';
import { useScrollBlock } from './useScrollBlock';

const cellLayout = (_, index) => ({ length: CELL_WIDTH, offset: CELL_WIDTH * index, index });
const idOf = (step) => step.id;

/** The timeline: scroll it, long-press and drag a card, or swipe one up. It follows the playhead. */
export default function StepStrip({ piece, selectedId, onOpen }) {
  const { progression, steps, voiced } = piece;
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
    const index = steps.findIndex((step) => step.id === stepId);
    const offset = Math.max(0, (index + 1) * CELL_WIDTH - width / 2);
    if (index >= 0) list.current?.scrollToOffset({ offset, animated: false });
  });
  const selectedIndex = steps.findIndex((step) => step.id === selectedId);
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
  const known = useRef(steps);
  const showAdded = () => {
    const before = known.current;
    known.current = steps;
    const appended = steps.length > before.length && steps[before.length - 1] === before.at(-1);
    if (appended) showStep(steps[before.length].id);
  };

  const remove = useStableCallback((stepId) => deleteStep(progression.id, stepId));
  const drop = useStableCallback(({ from, to }) => {
    if (moveStep(progression.id, from, to)) FeedbackService.tap();
  });
  const renderCard = ({ item, index }) => {
    const { chord, moved, pinned, missedTopNote } = voiced[index];
    return (
      <StepCard
        id={item.id}
        symbol={chordSymbol(chord)}
        beats={item.durationBeats}
        moved={moved}
        topName={item.topNote && noteNames(chord, [item.topNote], { octaves: true })[0]}
        pinned={pinned}
        missed={missedTopNote}
        selected={item.id === selectedId}
        listPan={listPan}
        lifted={lifted}
        onOpen={onOpen}
        onSwipe={remove}
      />
    );
  };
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
        data={steps}
        keyExtractor={idOf}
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
