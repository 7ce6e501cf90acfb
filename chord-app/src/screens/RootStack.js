import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import TapShield from '../components/TapShield';
import { AFTER_LAUNCH_MS } from '../constants/limits';
import { COLORS } from '../constants/tokens';
import { followScreens } from '../services/backButton';
import { useGateStore } from '../stores/gate';
import { watchPurchases } from '../stores/purchases';
import { shieldTap } from '../stores/tapShield';
import BuilderScreen from './BuilderScreen';
import HomeTabs from './HomeTabs';
import { getArticle, getDesigner, getExplorer, getUpgrade, prefetchDesigner } from './laterScreens';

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

// Back leaves each pushed screen in turn, and then any other tab for the Builder.
const depthOf = ({ index, routes: [tabs] }) => index + (tabs.state?.index > 0 ? 1 : 0);

export default function RootStack() {
  const navigation = useNavigationContainerRef();
  useEffect(() => useGateStore.subscribe(() => navigation.navigate('Upgrade')), [navigation]);
  useEffect(() => watchPurchases(), []);
  useEffect(() => {
    const timer = setTimeout(prefetchDesigner, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  const onStateChange = (state) => {
    shieldTap();
    followScreens(depthOf(state), navigation.goBack);
  };
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      onStateChange={onStateChange}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        {/* Swiping back from the edge would fight with dragging the timeline and the keyboard. */}
        <Stack.Screen
          name="Designer"
          getComponent={getDesigner}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="InsertChord" component={BuilderScreen} />
        <Stack.Screen name="InsertExplorer" getComponent={getExplorer} />
        <Stack.Screen name="Upgrade" getComponent={getUpgrade} />
        <Stack.Screen
          name="Privacy"
          getComponent={getArticle}
          initialParams={{ article: 'privacy' }}
        />
        <Stack.Screen
          name="Credits"
          getComponent={getArticle}
          initialParams={{ article: 'credits' }}
        />
      </Stack.Navigator>
      <TapShield />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
