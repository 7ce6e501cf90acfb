import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, DIALOG_WIDTH, RADIUS, SPACE } from '../constants/tokens';
import { hideToast, useToastStore } from '../stores/toastStore';
import AppText from './AppText';
import Button from './Button';

// High enough to leave the tab bar and the transport free.
const CLEARANCE = 72;

export default function Toast() {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const message = toast && t(toast.message, toast.values);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!toast) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.holder, { bottom: bottom + CLEARANCE }]}>
      <View role="status" style={[styles.toast, !toast.action && styles.passive]}>
        <AppText size="small" style={styles.message}>
          {message}
        </AppText>
        {toast.action && <Button kind="quiet" label={t(toast.action.label)} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: DIALOG_WIDTH,
    width: '100%',
    borderWidth: 1,
    borderColor: COLORS.lilac,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.panel,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs },
});
