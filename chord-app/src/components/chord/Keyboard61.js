import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PIANO_COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { HIGHEST_NOTE, LOWEST_NOTE, pitchName, shortName } from '../../engine';
import { useHandsAndDegrees } from '../../stores/handsAndDegrees';
import { prepareKeys } from '../../stores/playbackStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import KeyHands from './KeyHands';
import { LEFT_TO_RIGHT } from './keyInput';
import KeyMarks from './KeyMarks';
import KeyNames from './KeyNames';
import KeyOctaves, { OCTAVES_HEIGHT } from './KeyOctaves';
import KeyShapes from './KeyShapes';
import KeySurface from './KeySurface';
import KeyTargets from './KeyTargets';
import { strikeKey } from './useFingers';
import { useKeyScroll } from './useKeyScroll';

const NO_NOTES = [];

const lettersOf = (chord, notes) =>
  notes.map((note) => (chord ? shortName(chord, note) : pitchName(note)));

/**
 * The 61 keys, scrolled to a `voicing`, if there is one. Its `chord`, if it has one, names its notes.
 * The keys narrow to show all of `range`, which is the voicing's own unless a wider one should hold
 * the keyboard still. `onKey(note)` is called for each completed tap, after the key has sounded.
 * `markedNote` is drawn as selected. `steady` keys are for tapping: they stay wide, and once shown
 * they scroll only to bring the marked note into view.
 */
export default function Keyboard61({ chord, voicing, range, compact, steady, markedNote, onKey }) {
  const { t } = useTranslation();
  const { tall } = useScreenShape();
  const showLabels = useSettingsStore((settings) => settings.showKeyLabels);
  const details = useHandsAndDegrees(voicing, chord);
  const { keyWidth, ...scroll } = useKeyScroll({ voicing, range, steady, markedNote });
  const keyHeight = tall && !compact ? 112 : 84;
  const size = useMemo(() => {
    const radius = Math.min(RADIUS.key, keyWidth / 4);
    return { lowest: LOWEST_NOTE, highest: HIGHEST_NOTE, keyWidth, keyHeight, radius };
  }, [keyWidth, keyHeight]);
  const lit = voicing?.notes ?? NO_NOTES;
  const activate = useStableCallback((note) => {
    strikeKey(note);
    onKey?.(note);
  });
  useFocusEffect(useCallback(() => prepareKeys(lit), [lit]));

  return (
    <View
      role="group"
      aria-label={t('keyboard.label')}
      {...LEFT_TO_RIGHT}
      style={[styles.case, LEFT_TO_RIGHT.style]}
    >
      <Backdrop keyHeight={keyHeight} />
      <KeySurface
        size={size}
        scroll={scroll}
        onKey={onKey}
        above={<KeyOctaves keyWidth={keyWidth} />}
        below={
          details ? (
            <KeyHands hands={details.hands} keyWidth={keyWidth} />
          ) : (
            <View style={styles.lip} />
          )
        }
        targets={
          <KeyTargets
            chord={chord}
            voicing={voicing}
            markedNote={markedNote}
            hands={details?.hands}
            onActivate={activate}
          />
        }
      >
        {showLabels && !details?.degrees && <KeyNames />}
        <KeyShapes lit={lit} markedNote={markedNote} size={size} />
        {voicing && (
          <KeyMarks
            voicing={voicing}
            labels={showLabels && (details?.degrees || lettersOf(chord, lit))}
            markedNote={markedNote}
            size={size}
          />
        )}
      </KeySurface>
    </View>
  );
}

const Backdrop = memo(function Backdrop({ keyHeight }) {
  return (
    <>
      <LinearGradient colors={PIANO_COLORS.backdrop} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={PIANO_COLORS.white} style={[styles.ivory, { height: keyHeight }]} />
    </>
  );
});

const styles = StyleSheet.create({
  case: { borderTopWidth: 1, borderTopColor: PIANO_COLORS.hairline },
  ivory: { position: 'absolute', top: OCTAVES_HEIGHT, left: 0, right: 0 },
  lip: { height: SPACE.xs },
});
