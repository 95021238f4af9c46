import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layouts } from '../constants/theme';
import ActivityPickerScreen from '../screens/ActivityPickerScreen';
import ActivityTypeFormScreen from '../screens/ActivityTypeFormScreen';
import ActivityTypesScreen from '../screens/ActivityTypesScreen';
import ImportPreviewScreen from '../screens/ImportPreviewScreen';
import IndicatorFormScreen from '../screens/IndicatorFormScreen';
import IndicatorScreen from '../screens/IndicatorScreen';
import IndicatorValueFormScreen from '../screens/IndicatorValueFormScreen';
import PlanWeeksScreen from '../screens/PlanWeeksScreen';
import RestorePreviewScreen from '../screens/RestorePreviewScreen';
import SleepFormScreen from '../screens/SleepFormScreen';
import TemplateFormScreen from '../screens/TemplateFormScreen';
import WorkoutFormScreen from '../screens/WorkoutFormScreen';
import TabNavigator from './TabNavigator';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

const OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: layouts.fill };

const ScreenStack = () => (
  <Stack.Navigator screenOptions={useReducedMotion() ? { ...OPTIONS, animation: 'none' } : OPTIONS}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SleepForm" component={SleepFormScreen} getId={({ params }) => params.date} />
    <Stack.Screen name="WorkoutForm" component={WorkoutFormScreen} />
    <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
    <Stack.Screen name="PlanWeeks" component={PlanWeeksScreen} />
    <Stack.Screen name="ActivityTypes" component={ActivityTypesScreen} />
    <Stack.Screen name="ActivityPicker" component={ActivityPickerScreen} />
    <Stack.Screen name="ActivityTypeForm" component={ActivityTypeFormScreen} />
    <Stack.Screen name="Indicator" component={IndicatorScreen} />
    <Stack.Screen name="IndicatorForm" component={IndicatorFormScreen} />
    <Stack.Screen name="IndicatorValueForm" component={IndicatorValueFormScreen} />
    <Stack.Screen name="RestorePreview" component={RestorePreviewScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
  </Stack.Navigator>
);

export default memo(ScreenStack);
