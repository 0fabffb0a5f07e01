import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { DeviceServicesContext } from '../services/device/deviceServices';
import { createStore } from '../store/store';
import '../translations/i18n';

/** Renders `useHook` with the device services and the store. */
export function renderAppHook(useHook, { services, store = createStore(services), initialProps }) {
  const wrapper = ({ children }) => (
    <DeviceServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </DeviceServicesContext>
  );
  return renderHook(useHook, { wrapper, initialProps });
}
