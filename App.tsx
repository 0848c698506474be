import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Navigation} from './components';
import {ErrorBoundary} from './components/generic/ErrorBoundary';
import {ServicesContext} from './components/generic/services';
import {StoreGate} from './components/generic/StoreGate';
import {Toasts} from './components/generic/toasts';
import type {Services} from './services';
import './translation';

export function App({services}: {services: Services}): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <StoreGate>
            <ErrorBoundary>
              <Navigation />
            </ErrorBoundary>
          </StoreGate>
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
