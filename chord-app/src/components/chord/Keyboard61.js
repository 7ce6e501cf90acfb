import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PIANO_COLORS, SPACE } from '../../constants/tokens';
import {
  HIGHEST_NOTE,
  isBlackKey,
  keyName,
  LOWEST_NOTE,
  noteDegrees,
  noteNames,
  pitchName,
} from '../../engine';
import { useLocks } from '../../stores/gate';
import { useSettingsStore } from '../../stores/settingsStore';
import { keyBox, notesBetween, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { useScreenShape } from '../../utils/useScreenShape';
import KeyMarks, { HANDS_HEIGHT } from './KeyMarks';
import PianoKey from './PianoKey';

const NOTES = notesBetween(LOWEST_NOTE, HIGHEST_NOTE);
const MIDDLE_C = 60;
// Few widths, so that the keys keep their size from one chord to the next.
const KEY_WIDTHS = [32, 24, 18, 14];
// Narrower keys have no room for a name.
const LABELLED_WIDTH = 18;

const centreOf = (note) => keyBox(note, LOWEST_NOTE).centre;

function keyWidthFor([low, high], viewWidth) {
  const keys = centreOf(high) - centreOf(low) + 1;
  const fitting = KEY_WIDTHS.find((width) => keys * width <= viewWidth) ?? KEY_WIDTHS.at(-1);
  const whole = viewWidth / WHITE_KEY_COUNT;
  return whole >= KEY_WIDTHS[1] ? whole : Math.max(fitting, whole);
}

function restingLabel(note, keyWidth) {
  if (isBlackKey(note) || keyWidth < LABELLED_WIDTH) return null;
  return (note % 12 === 0 && keyWidth > LABELLED_WIDTH ? keyName : pitchName)(note, 'flat');
}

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
  const scroller = useRef(null);

  const own = voicing ? [voicing.rangeLow, voicing.rangeHigh] : [MIDDLE_C, MIDDLE_C];
  const keyWidth = keyWidthFor(range ?? own, viewWidth);
  const keyHeight = tall && !compact ? 120 : 92;
  const fits = ([low, high]) => (centreOf(high) - centreOf(low) + 1) * keyWidth <= viewWidth;
  const [low, high] = range && fits(range) ? range : own;
  const x = Math.max(0, ((centreOf(low) + centreOf(high)) / 2) * keyWidth - viewWidth / 2);
  const scrollToChord = () => scroller.current?.scrollTo({ x, animated: false });
  useEffect(scrollToChord, [x, voicing?.id]);

  const names = voicing ? noteNames(chord, voicing.notes, { octaves: true }) : [];
  const spoken = (note, index) => {
    if (index < 0) return keyName(note, chord?.spelling);
    const role = t(index === 0 ? 'keyboard.bass' : 'keyboard.tone', { name: names[index] });
    const hand = voicing.hands.left.includes(note) ? 'left' : 'right';
    return detailed ? `${role}, ${t(`keyboard.${hand}`)}` : role;
  };

  return (
    <LinearGradient
      colors={PIANO_COLORS.backdrop}
      role="group"
      aria-label={t('keyboard.label')}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewWidth(layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToChord}
        onContentSizeChange={scrollToChord}
        style={styles.case}
      >
        <View
          style={{
            width: keyWidth * WHITE_KEY_COUNT,
            height: keyHeight + (detailed ? HANDS_HEIGHT : SPACE.xs),
          }}
        >
          <View style={[styles.keys, { height: keyHeight }]}>
            {NOTES.map((note) => {
              const index = voicing?.notes.indexOf(note) ?? -1;
              return (
                <PianoKey
                  key={note}
                  note={note}
                  lit={index >= 0}
                  spoken={spoken(note, index)}
                  label={showLabels && index < 0 ? restingLabel(note, keyWidth) : null}
                />
              );
            })}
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
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  case: { flexGrow: 0, borderTopWidth: 1, borderTopColor: PIANO_COLORS.hairline },
  keys: { zIndex: 0, backgroundColor: PIANO_COLORS.case },
});
