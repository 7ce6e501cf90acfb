import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { useScreenShape } from '../../utils/useScreenShape';
import AppText from '../AppText';
import Tappable from '../Tappable';
import KeyControl from './KeyControl';

// A narrower screen has room only for the buttons' names.
const ROOMY_WIDTH = 380;

/** The key, and the buttons that unfold the Voicing and Rhythm panels. Each says what is chosen. */
export default function ToolBar({ progression, locked, open, onOpen }) {
  const { t } = useTranslation();
  const roomy = useScreenShape().width >= ROOMY_WIDTH;
  const { id, voicing, tempo } = progression;
  const tool = (name, label, summary) => {
    const isOpen = open === name;
    const Chevron = isOpen ? ChevronDown : ChevronUp;
    return (
      <View style={styles.fill}>
        <Tappable
          aria-label={label}
          aria-expanded={isOpen}
          onPress={() => onOpen(isOpen ? null : name)}
          style={[styles.tool, roomy && styles.overSummary, isOpen && styles.open]}
        >
          <AppText size="caption" color="lilac" bold maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
          {roomy && <Chevron size={16} color={COLORS.lilac} />}
        </Tappable>
        {roomy && (
          <AppText
            size="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.summary}
          >
            {summary}
          </AppText>
        )}
      </View>
    );
  };
  return (
    <View style={styles.bar}>
      <KeyControl id={id} locked={locked} />
      {tool('voicing', t('voicing.label'), t(`family.${voicing.family}`))}
      {tool('rhythm', t('designer.rhythm'), t('designer.bpm', { tempo }))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  open: { borderColor: COLORS.lilac, backgroundColor: COLORS.panel },
  overSummary: { paddingBottom: SPACE.md },
  summary: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 5,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
