import { Skia } from '@shopify/react-native-skia';
import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true };

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };
NativeModules.RNCNetInfo = {
  getCurrentState: async () => WIFI,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
const system = require('../system');

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('subscribeToNetwork reports the current status', async () => {
  expect(await new Promise(resolve => system.subscribeToNetwork(resolve))).toBe(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: false }, true],
])('subscribeToNetwork reports %j as %p', (state, expectedStatus) => {
  const listener = jest.fn();
  system.subscribeToNetwork(listener);

  emitNetworkState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedStatus);
});

test('an unsubscribed network listener receives no changes', () => {
  const listener = jest.fn();
  const unsubscribe = system.subscribeToNetwork(listener);
  unsubscribe();
  listener.mockClear();

  emitNetworkState(WIFI);

  expect(listener).not.toHaveBeenCalled();
});

test('subscribeToNetwork sends no reachability request', () => {
  system.subscribeToNetwork(() => {});

  emitNetworkState(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('playHaptic plays %s as %s', (kind, expectedType) => {
  system.playHaptic(kind);

  expect(trigger.mock.lastCall[0]).toBe(expectedType);
});

test("openSystemSettings opens the app's settings", async () => {
  await system.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('createSkiaSurface returns a GPU surface of the given size', () => {
  jest
    .spyOn(Skia.Surface, 'MakeOffscreen')
    .mockImplementationOnce((width, height) => Skia.Surface.Make(width, height));

  const surface = system.createSkiaSurface(30, 40);

  expect([surface.width(), surface.height()]).toEqual([30, 40]);
});
