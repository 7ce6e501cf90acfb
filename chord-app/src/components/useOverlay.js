import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';

import { onBackButton } from '../services/backButton';
import { shieldTap } from '../stores/tapShield';
import { useStableCallback } from '../utils/useStableCallback';

/**
 * For a sheet or dialog that shows while it is mounted. Back closes it, and a double tap that opens
 * or closes it is one action.
 */
export function useOverlay(onClose) {
  const navigation = useNavigation();
  const close = useStableCallback(onClose);
  useEffect(() => onBackButton(close, () => navigation.isFocused()), [close, navigation]);
  useLayoutEffect(() => {
    shieldTap();
    return shieldTap;
  }, []);
}
