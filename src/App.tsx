import './translations/i18n';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { useStartup } from './hooks/useStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { CatalogueGate } from './screens/startup/CatalogueGate';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import { DeviceServicesContext, type DeviceServices } from './services/device/deviceServices';
import { createStore } from './store/store';

/** The entry point supplies `services` and the safe-area contexts. */
export function App({ services }: { services: DeviceServices }) {
  const [store] = useState(() => createStore(services));
  return (
    <DeviceServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary onError={error => services.recordError(error)}>
              <AppContent />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceServicesContext>
  );
}

function AppContent() {
  const isRestored = useStartup();
  if (!isRestored) {
    return <LaunchScreen />;
  }
  return (
    <CatalogueGate>
      <AppNavigation />
    </CatalogueGate>
  );
}
