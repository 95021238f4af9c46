import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer, type Theme, useNavigationContainerRef } from '@react-navigation/native';
import { type FC, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { colors, layouts } from '../constants/theme';
import { useCore } from '../hooks';
import { closeModalLayers, modalLayerStore } from '../overlays';
import { actionForLink, linking } from './linking';
import ScreenStack from './ScreenStack';
import type { ScreenName, StackParams } from './types';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

const RootNavigator: FC = () => {
  const { analytics, links } = useCore().services;
  const container = useNavigationContainerRef<StackParams>();
  const isCovered = useStore(modalLayerStore, ({ layers }) => layers.length > 0);
  const [isReady, setIsReady] = useState(false);
  const trackedRoute = useRef<string>(undefined);

  const trackScreen = (): void => {
    const route = container.getCurrentRoute();
    if (route && route.key !== trackedRoute.current) {
      trackedRoute.current = route.key;
      analytics.track(route.name as ScreenName);
    }
  };

  useEffect(() => {
    const follow = (link: string): void => {
      const action = actionForLink(link);
      if (action) {
        container.dispatch(action);
      }
    };
    return isReady ? links.subscribe(follow) : undefined;
  }, [container, isReady, links]);

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        trackScreen();
      }}
      onStateChange={() => {
        // A link can change the screen beneath a sheet or a dialog.
        closeModalLayers();
        trackScreen();
      }}
    >
      <PortalProvider>
        <View
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={layouts.fill}
        >
          <ScreenStack />
        </View>
      </PortalProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
