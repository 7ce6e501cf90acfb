import Pin from 'lucide-react-native/icons/pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { useIsChosen } from '../../stores/chosenStep';
import { usePlaybackStore } from '../../stores/playbackStore';
import { useStepAt } from '../../stores/voicedSteps';
import { usePhrases } from '../../utils/usePhrases';
import { nameWithOctave, wrappable } from '../../utils/voicingText';
import AppText from '../AppText';
import Tappable from '../Tappable';
import { CARD_HEIGHT } from './timelineLayout';

const LONG_PRESS_MS = 300;
const MAX_SCALE = 1.1;

const symbolSize = ({ length }) => (length > 6 ? 'caption' : length > 5 ? 'small' : 'body');

const faceOf = ({ step, voiced, bar, beat }) => ({
  id: step.id,
  symbol: chordSymbol(voiced.chord),
  isRest: step.chord === null,
  beats: step.durationBeats,
  bar,
  startsBar: beat === 0,
  moved: voiced.moved,
  pinned: voiced.pinned,
  missed: voiced.missedTopNote,
  topName: voiced.chord && step.topNote && nameWithOctave(voiced.chord, step.topNote),
});

/** One step of the timeline. */
function StepCard({ progressionId, index, onOpen, onLift }) {
  const t = usePhrases();
  const face = useStepAt(progressionId, index, faceOf);
  const id = face?.id;
  const playing = usePlaybackStore((state) => state.stepId === id);
  const chosen = useIsChosen(id);
  if (!face) return null;

  const { symbol, isRest, beats, bar, startsBar, moved, pinned, missed, topName } = face;
  const length = t('designer.beats', { count: beats });
  const spoken = [
    isRest && t('step.rest'),
    symbol,
    length,
    t('designer.bar', { bar }),
    pinned && t('designer.pinned'),
    topName && t(missed ? 'step.topMissed' : 'designer.topIs', { name: topName }),
    moved !== null && t('designer.moved', { count: moved }),
  ];
  const ink = (color) => (playing ? 'onBright' : color);
  return (
    <>
      <Tappable
        testID={playing ? 'card-playing' : 'card'}
        aria-label={spoken.filter(Boolean).join(', ')}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={onLift}
        onPress={() => onOpen(id)}
        style={[
          styles.card,
          isRest && styles.rest,
          chosen && styles.chosen,
          playing && styles.playing,
        ]}
      >
        <AppText
          testID="card-symbol"
          size={symbolSize(symbol)}
          color={ink(isRest ? 'muted' : 'text')}
          music
          bold={symbol.length <= 16}
          {...(symbol.length > 9 && { numberOfLines: 2 })}
          maxFontSizeMultiplier={MAX_SCALE}
          style={styles.centred}
        >
          {wrappable(symbol)}
        </AppText>
        <AppText
          size="caption"
          color={ink('muted')}
          maxFontSizeMultiplier={MAX_SCALE}
          style={styles.centred}
        >
          {length}
        </AppText>
      </Tappable>
      {/* Outside the button, whose name must begin with the words that it shows. */}
      <View aria-hidden style={styles.badges}>
        <AppText
          testID="card-bar"
          size="caption"
          color={ink(startsBar ? 'gold' : 'muted')}
          bold={startsBar}
          allowFontScaling={false}
          style={styles.bar}
        >
          {bar}
        </AppText>
        {pinned && <Pin size={12} color={COLORS[ink('amber')]} />}
        {missed && <TriangleAlert size={12} color={COLORS[ink('error')]} />}
        {topName && (
          <AppText
            size="caption"
            color={ink(missed ? 'error' : 'text')}
            music
            allowFontScaling={false}
          >
            {topName}
          </AppText>
        )}
      </View>
    </>
  );
}

export default memo(StepCard);

const styles = StyleSheet.create({
  card: {
    height: CARD_HEIGHT,
    paddingTop: SPACE.md,
    marginHorizontal: 1,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
  rest: { borderStyle: 'dashed', borderColor: COLORS.control, backgroundColor: COLORS.page },
  chosen: { borderColor: COLORS.lilac },
  playing: { borderColor: COLORS.teal, backgroundColor: COLORS.teal },
  centred: { textAlign: 'center' },
  badges: {
    position: 'absolute',
    top: 1,
    left: 2,
    right: 2,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
  },
  bar: { flexGrow: 1 },
});
