import type { FC } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RootNavigator from './src/navigation/RootNavigator';
import type { Services } from './src/services/types';
import { CoreProvider, OverlayProvider, RecoveryBoundary } from './src/shell';

interface Props {
  services: Services;
}

const App: FC<Props> = ({ services }) => (
  <GestureHandlerRootView>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <CoreProvider services={services}>
        <OverlayProvider>
          <RecoveryBoundary>
            <RootNavigator />
          </RecoveryBoundary>
        </OverlayProvider>
      </CoreProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
