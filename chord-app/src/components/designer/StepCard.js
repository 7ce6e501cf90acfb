import Pin from 'lucide-react-native/icons/pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { passGate } from '../../stores/gate';
import { usePlaybackStore } from '../../stores/playbackStore';
import { deleteStep } from '../../stores/stepEdits';
import { useStep } from '../../stores/voicedSteps';
import { nameWithOctave, wrappable } from '../../utils/voicingText';
import AppText from '../AppText';
import Tappable from '../Tappable';
import SwipeAway from './SwipeAway';

const CARD_WIDTH = 84;
const GAP_WIDTH = 22;
export const CELL_WIDTH = GAP_WIDTH + CARD_WIDTH;
const CARD_HEIGHT = 92;
export const TIMELINE_HEIGHT = CARD_HEIGHT + 2 * SPACE.sm;

const LONG_PRESS_MS = 300;

const symbolSize = ({ length }) => (length > 8 ? 'caption' : length > 6 ? 'small' : 'body');

const faceOf = ({ step, voiced }) => ({
  symbol: chordSymbol(voiced.chord),
  isRest: step.chord === null,
  beats: step.durationBeats,
  moved: voiced.moved,
  pinned: voiced.pinned,
  missed: voiced.missedTopNote,
  topName: voiced.chord && step.topNote && nameWithOctave(voiced.chord, step.topNote),
});

/** One step of the timeline, after the semitones moved to reach it. It follows its own edits. */
function StepCard({ progressionId, id, selected, onOpen, listPan, lifted }) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const playing = usePlaybackStore((state) => state.stepId === id);
  const face = useStep(progressionId, id, faceOf);
  if (!face) return null;

  const { symbol, isRest, beats, moved, pinned, missed, topName } = face;
  const length = t('designer.beats', { count: beats });
  const spoken = [
    isRest ? t('step.rest') : symbol,
    length,
    pinned && t('designer.pinned'),
    topName && t(missed ? 'step.topMissed' : 'designer.topIs', { name: topName }),
    moved !== null && t('designer.moved', { count: moved }),
  ];
  const ink = playing ? 'onBright' : 'text';
  const faint = playing ? 'onBright' : 'muted';
  return (
    <View style={styles.cell}>
      <AppText
        aria-hidden
        testID="moved"
        size="caption"
        color="muted"
        allowFontScaling={false}
        style={styles.moved}
      >
        {moved}
      </AppText>
      <SwipeAway
        id={id}
        listPan={listPan}
        lifted={lifted}
        onSwipe={() => deleteStep(progressionId, id)}
      >
        <Tappable
          testID={playing ? 'card-playing' : 'card'}
          aria-label={spoken.filter(Boolean).join(', ')}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={() => passGate('editProgressions') && drag()}
          onPress={() => onOpen(id)}
          style={[
            styles.card,
            isRest && styles.rest,
            selected && styles.selected,
            playing && styles.playing,
          ]}
        >
          <AppText
            testID="card-symbol"
            size={symbolSize(symbol)}
            color={isRest ? faint : ink}
            music
            bold={symbol.length <= 16}
            maxFontSizeMultiplier={1.15}
            style={styles.centred}
          >
            {wrappable(symbol)}
          </AppText>
          <AppText size="caption" color={faint} maxFontSizeMultiplier={1.15}>
            {length}
          </AppText>
          <View style={styles.badges}>
            {pinned && <Pin size={12} color={COLORS[playing ? ink : 'amber']} />}
            {missed && <TriangleAlert size={12} color={COLORS[playing ? ink : 'error']} />}
            {topName && (
              <AppText
                size="caption"
                color={playing ? ink : missed ? 'error' : 'amber'}
                music
                allowFontScaling={false}
              >
                {topName}
              </AppText>
            )}
          </View>
        </Tappable>
      </SwipeAway>
    </View>
  );
}

export default memo(StepCard);

const styles = StyleSheet.create({
  cell: {
    width: CELL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
  },
  moved: { width: GAP_WIDTH, textAlign: 'center' },
  card: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
  rest: { borderStyle: 'dashed', borderColor: COLORS.control, backgroundColor: COLORS.page },
  selected: { borderColor: COLORS.lilac },
  playing: { borderColor: COLORS.teal, backgroundColor: COLORS.teal },
  centred: { maxWidth: '100%', textAlign: 'center' },
  badges: {
    position: 'absolute',
    top: 2,
    right: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SPACE.md,
  },
});
