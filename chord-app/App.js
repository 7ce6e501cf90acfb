import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashGuard from './src/components/CrashGuard';
import Toast from './src/components/Toast';
import { COLORS, FONTS } from './src/constants/tokens';
import RootStack from './src/screens/RootStack';
import { loadEntitlement } from './src/stores/entitlementStore';
import { startSound } from './src/stores/playbackStore';
import { loadSettings } from './src/stores/settingsStore';
import { watchStorage } from './src/stores/watchStorage';

const FONT_FILES = {
  [FONTS.regular]: require('./assets/fonts/Inter-Regular.ttf'),
  [FONTS.bold]: require('./assets/fonts/Inter-Bold.ttf'),
  [FONTS.music]: require('./assets/fonts/DejaVuSans.ttf'),
  [FONTS.musicBold]: require('./assets/fonts/DejaVuSans-Bold.ttf'),
};

preventAutoHideAsync();
const fontsLoaded = loadAsync(FONT_FILES).catch(console.warn);

/** All that the first screen needs, so that no lock, language or font changes under the user. */
const loadEssentials = () => Promise.all([fontsLoaded, loadEntitlement(), loadSettings()]);

export default function App() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    loadEssentials().then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    hideAsync();
    return watchStorage();
  }, [ready]);

  // Opening the audio device is slow, so it waits for the end of the first frame.
  useEffect(() => {
    if (ready) requestAnimationFrame(() => setTimeout(startSound));
  }, [ready]);

  return (
    <CrashGuard>
      <SafeAreaProvider style={styles.root}>
        <StatusBar style="light" />
        {ready && <RootStack />}
        <Toast />
      </SafeAreaProvider>
    </CrashGuard>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.page } });
