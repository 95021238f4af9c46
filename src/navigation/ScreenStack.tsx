import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layouts } from '../constants/theme';
import ImportPreviewScreen from '../screens/ImportPreviewScreen';
import IndicatorFormScreen from '../screens/IndicatorFormScreen';
import IndicatorScreen from '../screens/IndicatorScreen';
import IndicatorValueFormScreen from '../screens/IndicatorValueFormScreen';
import RestorePreviewScreen from '../screens/RestorePreviewScreen';
import TabNavigator from './TabNavigator';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

const OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: layouts.fill };

const ScreenStack = () => (
  <Stack.Navigator screenOptions={useReducedMotion() ? { ...OPTIONS, animation: 'none' } : OPTIONS}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Indicator" component={IndicatorScreen} />
    <Stack.Screen name="IndicatorForm" component={IndicatorFormScreen} />
    <Stack.Screen name="IndicatorValueForm" component={IndicatorValueFormScreen} />
    <Stack.Screen name="RestorePreview" component={RestorePreviewScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
  </Stack.Navigator>
);

export default memo(ScreenStack);
