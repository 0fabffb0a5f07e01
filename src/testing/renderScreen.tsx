import '../translations/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OverlayHost } from '../components/OverlayHost';
import { DeviceServicesContext } from '../services/device/deviceServices';
import { createStore } from '../store/store';
import { createFakeServices } from './fakeServices';

const Stack = createNativeStackNavigator();
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders `element` as the only screen, inside the app's providers. */
export function renderScreen(
  element,
  { services = createFakeServices(), store = createStore(services) } = {},
) {
  render(
    <DeviceServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <GestureHandlerRootView>
            <NavigationContainer>
              <OverlayHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </OverlayHost>
            </NavigationContainer>
          </GestureHandlerRootView>
        </SafeAreaProvider>
      </Provider>
    </DeviceServicesContext>,
  );
  return { services, store };
}
