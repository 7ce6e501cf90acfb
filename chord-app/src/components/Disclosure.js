import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import Tappable from './Tappable';

/** A row that unfolds more controls. `summary` says what is chosen among them. */
export default function Disclosure({ label, summary, children }) {
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronDown : ChevronRight;
  return (
    <View>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <Chevron size={20} color={COLORS.lilac} />
        <AppText size="small" color="lilac" bold>
          {label}
        </AppText>
        <AppText size="small" color="muted" style={styles.summary}>
          {summary}
        </AppText>
      </Tappable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  summary: { flex: 1 },
  body: { gap: SPACE.md },
});
