import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import CalendarScreen from '../screens/CalendarScreen';
import IndicatorsScreen from '../screens/IndicatorsScreen';
import ReportsScreen from '../screens/ReportsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TemplatesScreen from '../screens/TemplatesScreen';
import CapsuleTabBar from './CapsuleTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps) => <CapsuleTabBar {...props} />;

const TabNavigator: FC = () => (
  <Tabs.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Calendar" component={CalendarScreen} />
    <Tabs.Screen name="Templates" component={TemplatesScreen} />
    <Tabs.Screen name="Reports" component={ReportsScreen} />
    <Tabs.Screen name="Indicators" component={IndicatorsScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;
