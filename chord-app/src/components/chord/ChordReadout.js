import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { playChord, prepareChord } from '../../stores/playbackStore';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStrike } from '../../utils/useStrike';
import { DOT, spelledNotes, voicingRemarks, wrappable } from '../../utils/voicingText';
import AppText from '../AppText';
import Button from '../Button';

function symbolSize({ length }, tall) {
  if (length > 18) return 'small';
  if (length > 11) return 'large';
  return tall ? 'title' : 'heading';
}

/** A chord's symbol and notes, and the button that plays them. */
export default function ChordReadout({ chord, voicing, children }) {
  const { t } = useTranslation();
  const { tall } = useScreenShape();
  const symbol = chordSymbol(chord);
  const remarks = voicingRemarks(t, chord, voicing).join(DOT);
  const strike = useStrike(() => playChord(voicing.notes));
  useEffect(() => {
    prepareChord(voicing.notes);
  }, [voicing.notes]);

  return (
    <View style={styles.readout}>
      <View style={styles.texts}>
        <AppText testID="symbol" size={symbolSize(symbol, tall)} music bold>
          {wrappable(symbol)}
        </AppText>
        <View style={styles.line}>
          <AppText testID="notes" size="small" color="teal" music style={styles.shrinks}>
            {spelledNotes(chord, voicing.notes)}
          </AppText>
          {remarks !== '' && (
            <AppText size="caption" color="muted" music style={styles.shrinks}>
              {remarks}
            </AppText>
          )}
        </View>
      </View>
      <Button
        iconOnly
        kind="play"
        icon={Play}
        label={t('common.play')}
        {...strike}
        style={styles.play}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.panel,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  play: { width: SPACE.xxl, height: SPACE.xxl },
});
