import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AFTER_LAUNCH_MS } from '../constants/limits';
import { COLORS } from '../constants/tokens';
import { useGateStore } from '../stores/gate';
import { watchPurchases } from '../stores/purchases';
import ArticleScreen from './ArticleScreen';
import BuilderScreen from './BuilderScreen';
import { getDesigner, prefetchDesigner } from './designerLoader';
import ExplorerScreen from './ExplorerScreen';
import HomeTabs from './HomeTabs';
import UpgradeScreen from './UpgradeScreen';

const Stack = createStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: COLORS.page,
    card: COLORS.panel,
    border: COLORS.border,
  },
};

export default function RootStack() {
  const navigation = useNavigationContainerRef();
  useEffect(() => useGateStore.subscribe(() => navigation.navigate('Upgrade')), [navigation]);
  useEffect(() => watchPurchases(), []);
  useEffect(() => {
    const timer = setTimeout(prefetchDesigner, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        {/* Swiping back from the edge would fight with dragging the timeline and the keyboard. */}
        <Stack.Screen
          name="Designer"
          getComponent={getDesigner}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="InsertChord" component={BuilderScreen} />
        <Stack.Screen name="InsertExplorer" component={ExplorerScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen
          name="Privacy"
          component={ArticleScreen}
          initialParams={{ article: 'privacy' }}
        />
        <Stack.Screen
          name="Credits"
          component={ArticleScreen}
          initialParams={{ article: 'credits' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
