import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { pitchName, TRIADS } from '../../engine';
import { useLocks } from '../../stores/gate';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import { FOUR_NOTE_QUALITIES, PITCH_CLASSES, qualityOptions } from './chordOptions';
import SpellingChips from './SpellingChips';

/** A chord's root, spelling and quality. */
export default function BasicControls({ chord, onChange }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const qualityChips = {
    music: true,
    selected: chord.quality,
    onSelect: (quality) => onChange({ quality }),
  };
  return (
    <>
      <View style={styles.rows}>
        <View style={styles.heading}>
          <AppText size="caption" color="muted">
            {t('chord.root')}
          </AppText>
          <SpellingChips
            spelling={chord.spelling}
            onSelect={(spelling) => onChange({ spelling })}
          />
        </View>
        <ChipGroup
          label={t('chord.root')}
          hideLabel
          music
          columns={6}
          options={PITCH_CLASSES.map((value) => ({
            value,
            label: pitchName(value, chord.spelling),
          }))}
          selected={chord.root}
          onSelect={(root) => onChange({ root })}
        />
      </View>
      <View style={styles.rows}>
        <ChipGroup
          label={t('chord.quality')}
          columns={6}
          options={qualityOptions(TRIADS, locked)}
          {...qualityChips}
        />
        <ChipGroup
          label={t('chord.sevenths')}
          hideLabel
          columns={4}
          options={qualityOptions(FOUR_NOTE_QUALITIES, locked)}
          {...qualityChips}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
