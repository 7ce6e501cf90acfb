import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import { COLORS, DIALOG_WIDTH, RADIUS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';
import TapShield from './TapShield';
import { useOverlay } from './useOverlay';

/** Shown while it is mounted. It always offers Cancel; `action` is the button beside that. */
export default function Dialog({ title, action, onClose, children }) {
  const { t } = useTranslation();
  useOverlay(onClose);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.panel}>
          <AppText role="heading" size="large" bold>
            {title}
          </AppText>
          {children}
          <View style={styles.actions}>
            <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
            {action}
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.scrim },
  panel: {
    width: '92%',
    maxWidth: DIALOG_WIDTH,
    maxHeight: '85%',
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.panel,
    backgroundColor: COLORS.panel,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
});
