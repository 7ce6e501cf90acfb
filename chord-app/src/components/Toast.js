import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, DIALOG_WIDTH, RADIUS, SPACE } from '../constants/tokens';
import { shieldTap } from '../stores/tapShield';
import { hideToast, useToastStore } from '../stores/toastStore';
import AppText from './AppText';
import Button from './Button';

// High enough to leave the tab bar free, and the row of buttons or the transport above it.
const CLEARANCE = 128;

function Message({ toast }) {
  const { t } = useTranslation();
  const message = t(toast.message, toast.values);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const act = () => {
    shieldTap();
    hideToast(toast);
    toast.action.onPress();
  };
  return (
    <View role="status" style={styles.toast}>
      <View style={styles.message}>
        <AppText size="small">{message}</AppText>
      </View>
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
    pointerEvents: 'box-none',
  },
  // Only the action takes a touch.
  message: {
    flex: 1,
    pointerEvents: 'none',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
  },
});
