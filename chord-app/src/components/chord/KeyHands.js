import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, HAND_COLORS } from '../../constants/tokens';
import { edgesOf, handRanges } from '../../utils/keyLayout';
import AppText from '../AppText';

const HEIGHT = 18;
const LABEL_WIDTH = 44;

/** The strip under the keys, with a bracket for each of the `hands`, if there are any. */
export default function KeyHands({ hands, keyWidth }) {
  const { t } = useTranslation();
  const bracket = ([hand, range]) => {
    const [left, right] = edgesOf(range).map((edge) => edge * keyWidth);
    const color = HAND_COLORS[hand];
    return (
      <View
        key={hand}
        testID={`${hand}-hand`}
        style={[styles.bracket, { left, width: right - left, borderColor: COLORS[color] }]}
      >
        <AppText size="caption" color={color} allowFontScaling={false} style={styles.hand}>
          {t(`keyboard.${hand}Short`)}
        </AppText>
      </View>
    );
  };
  return (
    <View aria-hidden style={styles.strip}>
      {handRanges(hands).map(bracket)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: HEIGHT },
  bracket: { position: 'absolute', top: 2, alignItems: 'center', borderTopWidth: 2 },
  hand: { width: LABEL_WIDTH, lineHeight: HEIGHT - 4, textAlign: 'center' },
});
