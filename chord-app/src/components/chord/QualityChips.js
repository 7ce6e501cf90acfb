import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { TRIADS } from '../../engine';
import { useLocks } from '../../stores/gate';
import ChipGroup from '../ChipGroup';
import { FOUR_NOTE_QUALITIES, qualityOptions } from './chordOptions';

function QualityChips({ quality, onChange }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const chips = {
    music: true,
    selected: quality,
    onSelect: (value) => onChange({ quality: value }),
  };
  return (
    <View style={styles.rows}>
      <ChipGroup
        label={t('chord.quality')}
        columns={6}
        options={qualityOptions(TRIADS, locked)}
        {...chips}
      />
      <ChipGroup
        label={t('chord.sevenths')}
        hideLabel
        columns={4}
        options={qualityOptions(FOUR_NOTE_QUALITIES, locked)}
        {...chips}
      />
    </View>
  );
}

export default memo(QualityChips);

const styles = StyleSheet.create({ rows: { gap: SPACE.xs } });
