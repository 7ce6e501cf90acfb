import Play from 'lucide-react-native/icons/play';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import { playChord, prepareChord } from '../../stores/playbackStore';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';
import { useStrike } from '../../utils/useStrike';
import { wrappable } from '../../utils/voicingText';
import AppText from '../AppText';
import Button from '../Button';

function titleSize({ length }, tall) {
  if (length > 18) return 'small';
  if (length > 11) return 'large';
  return tall ? 'title' : 'heading';
}

/** The bar over the keys: a `title`, the `names` of some `notes`, and a button that plays them. */
export default function Readout({ title, names, remarks, notes, onPlay, children }) {
  const { tall } = useScreenShape();
  const play = useStableCallback(onPlay ?? (() => playChord(notes)));
  useEffect(() => {
    if (notes.length > 0) prepareChord(notes);
  }, [notes]);

  return (
    <View style={styles.readout}>
      <View style={styles.texts}>
        <AppText testID="symbol" size={titleSize(title, tall)} music bold>
          {wrappable(title)}
        </AppText>
        <View style={styles.line}>
          {notes.length > 0 && (
            <AppText testID="notes" size="small" color="teal" music style={styles.shrinks}>
              {names}
            </AppText>
          )}
          {Boolean(remarks) && (
            <AppText size="caption" color="muted" music style={styles.shrinks}>
              {remarks}
            </AppText>
          )}
        </View>
      </View>
      <PlayButton disabled={notes.length === 0} onPlay={play} />
      {children}
    </View>
  );
}

const PlayButton = memo(function PlayButton({ disabled, onPlay }) {
  const { t } = useTranslation();
  return (
    <Button
      iconOnly
      kind="play"
      icon={Play}
      label={t('common.play')}
      disabled={disabled}
      {...useStrike(onPlay)}
      style={styles.play}
    />
  );
});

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
