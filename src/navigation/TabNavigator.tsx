import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AtlasScreen } from '@/src/screens/atlas/AtlasScreen/AtlasScreen';
import { HomeScreen } from '@/src/screens/home/HomeScreen/HomeScreen';
import { ProgressScreen } from '@/src/screens/progress/ProgressScreen/ProgressScreen';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen/SettingsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Atlas" component={AtlasScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
