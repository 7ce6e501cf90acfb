import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PIANO_COLORS, SPACE } from '../../constants/tokens';
import { noteDegrees, noteNames } from '../../engine';
import { useLocks } from '../../stores/gate';
import { useSettingsStore } from '../../stores/settingsStore';
import { keyWidthFor, scrollToShow, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import KeyMarks, { HANDS_HEIGHT } from './KeyMarks';
import KeyNames from './KeyNames';
import PianoKeys from './PianoKeys';

const MIDDLE_C = 60;
// Narrower keys have no room for a name.
const NAMED_KEY_WIDTH = 18;

/**
 * The 61 keys, scrolled to a chord's `voicing`, if there is one. The keys narrow to show all of
 * `range`, which is the voicing's own unless a wider one should hold the keyboard still.
 */
export default function Keyboard61({ chord, voicing, range, compact }) {
  const { t } = useTranslation();
  const { width: windowWidth, tall } = useScreenShape();
  const [viewWidth, setViewWidth] = useState(windowWidth);
  const showLabels = useSettingsStore((settings) => settings.showKeyLabels);
  const detailed = !useLocks()('handsAndDegrees');
  const own = voicing ? [voicing.rangeLow, voicing.rangeHigh] : [MIDDLE_C, MIDDLE_C];
  const keyWidth = keyWidthFor(range ?? own, viewWidth);
  const keyHeight = tall && !compact ? 120 : 92;

  const scroller = useRef(null);
  const scrollX = useRef(null);
  const showChord = useStableCallback(() => {
    const x = scrollToShow([range ?? own, own], { keyWidth, viewWidth, scrollX: scrollX.current });
    if (x === scrollX.current) return;
    scrollX.current = x;
    scroller.current.scrollTo({ x, animated: false });
  });
  useEffect(showChord, [showChord, voicing?.id]);
  // New sizes, or coming back into view, leave the last scroll position meaningless.
  const recentre = () => {
    scrollX.current = null;
    showChord();
  };
  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.width === 0) return;
    setViewWidth(layout.width);
    recentre();
  };

  return (
    <View role="group" aria-label={t('keyboard.label')} style={styles.case}>
      <LinearGradient colors={PIANO_COLORS.backdrop} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={PIANO_COLORS.white} style={[styles.ivory, { height: keyHeight }]} />
      <ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrollX.current = nativeEvent.contentOffset.x)}
        onLayout={measure}
        onContentSizeChange={recentre}
      >
        <View
          style={{
            width: keyWidth * WHITE_KEY_COUNT,
            height: keyHeight + (detailed ? HANDS_HEIGHT : SPACE.xs),
          }}
        >
          <View style={[styles.keys, { height: keyHeight }]}>
            <KeyNames shown={showLabels && keyWidth >= NAMED_KEY_WIDTH} />
            <PianoKeys chord={chord} voicing={voicing} showHands={detailed} />
          </View>
          {voicing && (
            <KeyMarks
              voicing={voicing}
              labels={showLabels && (detailed ? noteDegrees : noteNames)(chord, voicing.notes)}
              showHands={detailed}
              keyWidth={keyWidth}
              keyHeight={keyHeight}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  case: { borderTopWidth: 1, borderTopColor: PIANO_COLORS.hairline },
  ivory: { position: 'absolute', left: 0, right: 0 },
  keys: { zIndex: 0 },
});
