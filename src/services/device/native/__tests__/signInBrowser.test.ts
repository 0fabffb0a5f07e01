import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';

const PAGE_URL = 'https://inkloom.example/auth/social/google';
const RESULT_URL = 'inkloom://sign-in?code=abc';

const emitClose = () => DeviceEventEmitter.emit('swanBrowserOnClose');
const emitLink = url => DeviceEventEmitter.emit('url', { url });
const open = jest.fn(async () => null);
const close = jest.fn(emitClose);
NativeModules.RNSwanBrowser = { open, close, addListener() {}, removeListeners() {} };
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);
const { signInBrowser } = require('../signInBrowser');

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('the redirect link is returned', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitLink(RESULT_URL);

  expect(await result).toBe(RESULT_URL);
});

test('a denial at the provider is returned with its query', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitLink('inkloom://sign-in?error=access_denied');

  expect(await result).toBe('inkloom://sign-in?error=access_denied');
});

test('the redirect link closes the browser', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitLink(RESULT_URL);
  await result;

  expect(close).toHaveBeenCalledTimes(1);
});

test('closing the browser returns null', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitClose();
  jest.runAllTimers();

  expect(await result).toBeNull();
});

test('a link that arrives just after the close event is returned', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitClose();
  await jest.advanceTimersByTimeAsync(100);
  emitLink(RESULT_URL);

  expect(await result).toBe(RESULT_URL);
});

test('a design link does not end the sign-in', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitLink('inkloom://d/1');
  emitLink(RESULT_URL);

  expect(await result).toBe(RESULT_URL);
});

test('the link listener is removed afterwards', async () => {
  const result = signInBrowser.openSignInPage(PAGE_URL);

  emitLink(RESULT_URL);
  await result;

  expect(DeviceEventEmitter.listenerCount('url')).toBe(0);
});

test('a browser that fails to open rejects', async () => {
  open.mockRejectedValueOnce(new Error('An instance of the swan browser is already visible'));

  await expect(signInBrowser.openSignInPage(PAGE_URL)).rejects.toThrow('already visible');
});
