import { useNavigationState } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AFTER_LAUNCH_MS } from '../constants/limits';

/** A tab's content. It is built in the background after launch, so that the tab opens at once. */
export default function TabScene({ routeKey, children }) {
  const selected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  const [built, setBuilt] = useState(selected);
  if (selected && !built) setBuilt(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setBuilt(true)), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.scene, !selected && styles.hidden]}>{built && children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Browsers then keep its layout but skip it when painting and tabbing. Phones detach it anyway.
  hidden: { contentVisibility: 'hidden' },
});
