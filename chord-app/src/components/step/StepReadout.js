import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import AppText from '../AppText';
import Button from '../Button';
import ChordReadout from '../chord/ChordReadout';

/** The sheet's head: a step's chord as it sounds, or that it is a rest, and Done. */
export default function StepReadout({ voiced: { chord, voicing }, onClose }) {
  const { t } = useTranslation();
  const done = (
    <Button iconOnly kind="primary" icon={Check} label={t('common.done')} onPress={onClose} />
  );
  return chord ? (
    <ChordReadout chord={chord} voicing={voicing}>
      {done}
    </ChordReadout>
  ) : (
    <View style={styles.rest}>
      <AppText size="heading" bold>
        {t('step.rest')}
      </AppText>
      {done}
    </View>
  );
}

const styles = StyleSheet.create({
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: COLORS.panel,
  },
});
