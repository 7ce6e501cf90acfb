import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import ListMusic from 'lucide-react-native/icons/list-music';
import PianoIcon from 'lucide-react-native/icons/piano';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FONTS, TYPE } from '../constants/tokens';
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

export default function HomeTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.lilac,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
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
  label: {
    fontFamily: FONTS.regular,
    fontSize: TYPE.caption,
    lineHeight: 15,
    marginHorizontal: -4,
  },
});
