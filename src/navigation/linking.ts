import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { LINK_PREFIX } from '../constants/links';
import type { StackParams } from './types';

export const linking = {
  prefixes: [LINK_PREFIX],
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
