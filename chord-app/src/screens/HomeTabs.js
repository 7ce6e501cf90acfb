import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import ListMusic from 'lucide-react-native/icons/list-music';
import PianoIcon from 'lucide-react-native/icons/piano';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import TabScene from '../components/TabScene';
import { COLORS } from '../constants/tokens';
import BuilderScreen from './BuilderScreen';
import ExplorerScreen from './ExplorerScreen';
import ProgressionsScreen from './ProgressionsScreen';
import SettingsScreen from './SettingsScreen';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 54;
const TABS = [
  ['Builder', BuilderScreen, PianoIcon],
  ['Explorer', ExplorerScreen, Layers],
  ['Progressions', ProgressionsScreen, ListMusic],
  ['Settings', SettingsScreen, Settings],
];

const renderScene = ({ route, children }) => (
  // The Explorer follows the Builder's chord, and out of sight would redraw on every tap there.
  <TabScene routeKey={route.key} keepAlive={route.name !== 'Explorer'}>
    {children}
  </TabScene>
);

const renderLabel = ({ focused, children }) => (
  <AppText
    size="caption"
    color={focused ? 'lilac' : 'muted'}
    allowFontScaling={false}
    style={styles.label}
  >
    {children}
  </AppText>
);

export default function HomeTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderScene}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.lilac,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: renderLabel,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(([name, screen, Icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // Takes back the tab's padding, which the longest names need on a small phone.
  label: { alignSelf: 'stretch', marginHorizontal: -5, textAlign: 'center' },
});
