import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {AdvisorTabScreen} from '../features/advisor/AdvisorTabScreen';
import {ChecksScreen} from '../features/checks/ChecksScreen';
import {FixesScreen} from '../features/fixes/FixesScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import type {TabParams} from '../shared/routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Checks" component={ChecksScreen} />
      <Tabs.Screen name="Fixes" component={FixesScreen} />
      <Tabs.Screen name="Advisor" component={AdvisorTabScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
