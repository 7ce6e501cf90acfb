import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { DOT, rangeLabel, spelledNotes, voicingRemarks } from '../../utils/voicingText';
import AppText from '../AppText';
import Button from '../Button';
import Tappable from '../Tappable';
import MiniKeyboard from './MiniKeyboard';

/** One of `voicingRows`. `showSymbol` is for lists that mix inversions. Use needs an `onUse`. */
function VoicingRow({ row, isHome, isShown, isInUse, showSymbol, low, high, onShow, onUse }) {
  const { t } = useTranslation();
  const { chord, voicing, family, sharesNames } = row;
  const placed = spelledNotes(chord, voicing.notes, { octaves: true });
  // A rootless voicing is the notes over its bass.
  const setsBassApart = family === 'rootless' && voicing.bass !== null;
  const headline = setsBassApart ? placed.replace('  ', ' | ') : placed;
  // In the name of Use, octaves are worth their time only where they tell two rows apart.
  const names = sharesNames ? placed : spelledNotes(chord, voicing.notes);
  const details = [
    isInUse && t('explorer.inUse'),
    showSymbol && chordSymbol(chord),
    rangeLabel(chord, voicing),
    isHome && t('explorer.home'),
    ...voicingRemarks(t, chord, voicing),
  ].filter(Boolean);
  return (
    <View testID="voicing" style={[styles.card, isShown && styles.shown]}>
      <Tappable
        aria-label={[headline, ...details].join(', ')}
        aria-current={isShown}
        onPress={() => onShow(row)}
        style={styles.body}
      >
        <AppText size="small" music bold>
          {headline}
        </AppText>
        <AppText size="caption" color="muted" music>
          {details.join(DOT)}
        </AppText>
        <MiniKeyboard voicing={voicing} low={low} high={high} />
      </Tappable>
      {onUse && (
        <Button
          kind={isInUse ? 'primary' : 'quiet'}
          label={t('explorer.use')}
          aria-label={t('explorer.useNotes', { names })}
          onPress={() => onUse(row)}
          style={styles.use}
        />
      )}
    </View>
  );
}

export default memo(VoicingRow);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
  shown: { borderColor: COLORS.lilac },
  body: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  use: { marginRight: SPACE.sm },
});
