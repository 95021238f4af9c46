import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../constants/links';
import type { StackParams } from './types';

export const linking = {
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, which would lose the widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Calendar: ':view?/:date?',
          Reports: 'reports/:period?',
          Templates: 'templates',
          Indicators: 'indicators',
          Settings: 'settings',
        },
      },
      SleepForm: 'sleep/:date',
    },
  },
} satisfies LinkingOptions<StackParams>;

export function actionForLink(link: string): NavigationAction | undefined {
  const state = getStateFromPath<StackParams>(link.replace(LINK_PREFIX, '/'), linking.config);
  return state && getActionFromState(state, linking.config);
}
