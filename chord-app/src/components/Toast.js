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

function Message({ toast }) {
  const { t } = useTranslation();
  const message = t(toast.message, toast.values);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const act = () => {
    hideToast(toast);
    toast.action.onPress();
  };
  return (
    <View role="status" style={[styles.toast, !toast.action && styles.passive]}>
      <AppText size="small" style={styles.message}>
        {message}
      </AppText>
      {toast.action && <Button kind="quiet" label={t(toast.action.label)} onPress={act} />}
    </View>
  );
}

export default function Toast() {
  const { toast, earlier } = useToastStore();
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  // The earlier toast keeps its place, so that its button does not move under a finger.
  return (
    <View style={[styles.holder, { bottom: bottom + CLEARANCE }]}>
      {[toast, earlier].map((each) => each && <Message key={each.message} toast={each} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    gap: SPACE.xs,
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
