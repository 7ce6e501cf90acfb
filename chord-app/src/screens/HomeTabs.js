import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import ListMusic from 'lucide-react-native/icons/list-music';
import PianoIcon from 'lucide-react-native/icons/piano';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import TabButton from '../components/TabButton';
import TabScene from '../components/TabScene';
import { COLORS } from '../constants/tokens';
import BuilderScreen from './BuilderScreen';
import { getExplorer, getProgressions, getSettings } from './laterScreens';

const Tabs = createBottomTabNavigator();
const ICONS = { Builder: PianoIcon, Explorer: Layers, Progressions: ListMusic, Settings };

const renderScene = ({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>;

// The stock bar cuts "Progressions" short on a small phone, and redraws whole at every change.
const renderBar = ({ state, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map(({ name }, index) => (
      <TabButton
        key={name}
        name={name}
        icon={ICONS[name]}
        selected={index === state.index}
        onSelect={navigation.navigate}
      />
    ))}
  </View>
);

export default function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderBar}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tabs.Screen name="Builder" component={BuilderScreen} />
      <Tabs.Screen name="Explorer" getComponent={getExplorer} />
      <Tabs.Screen name="Progressions" getComponent={getProgressions} />
      <Tabs.Screen name="Settings" getComponent={getSettings} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.panel,
  },
});
