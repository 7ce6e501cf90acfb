import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/tokens';
import AppText from '../AppText';
import Tappable from '../Tappable';

const TABS = ['chord', 'voicing', 'notes', 'melody'];

/** The four ways to change a step, of which the sheet shows one at a time. */
export default function StepTabs({ selected, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === selected}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selected && styles.selected]}
        >
          <AppText size="small" color={tab === selected ? 'lilac' : 'muted'} bold>
            {t(`step.tabs.${tab}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: COLORS.panel },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: COLORS.border,
  },
  selected: { borderBottomColor: COLORS.lilac },
});
