import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { pitchName } from '../../engine';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import { PITCH_CLASSES } from './chordOptions';
import SpellingChips from './SpellingChips';

function RootChips({ root, spelling, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <View style={styles.heading}>
        <AppText size="caption" color="muted">
          {t('chord.root')}
        </AppText>
        <SpellingChips spelling={spelling} onSelect={(value) => onChange({ spelling: value })} />
      </View>
      <ChipGroup
        label={t('chord.root')}
        hideLabel
        music
        columns={6}
        options={PITCH_CLASSES.map((value) => ({ value, label: pitchName(value, spelling) }))}
        selected={root}
        onSelect={(value) => onChange({ root: value })}
      />
    </View>
  );
}

export default memo(RootChips);

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
