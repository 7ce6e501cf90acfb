import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import Tappable from './Tappable';

function TabButton({ name, icon: Icon, selected, onSelect }) {
  const { t } = useTranslation();
  const color = selected ? 'lilac' : 'muted';
  return (
    <Tappable role="tab" aria-selected={selected} onPress={() => onSelect(name)} style={styles.tab}>
      <Icon size={22} color={COLORS[color]} />
      <AppText size="caption" color={color} allowFontScaling={false}>
        {t(`tabs.${name}`)}
      </AppText>
    </Tappable>
  );
}

export default memo(TabButton);

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
