import { NativeModules } from 'react-native';

const entries = new Map();
const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    entries.set(service, { service, username, password, storage: 'keychain' });
    return { service, storage: 'keychain' };
  }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  getConstants: () => ({}),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { keychain } = require('../keychain');

beforeEach(() => entries.clear());

test('getToken returns null when nothing is stored', async () => {
  expect(await keychain.getToken()).toBeNull();
});

test('getToken returns the stored token', async () => {
  await keychain.setToken('token-1');

  expect(await keychain.getToken()).toBe('token-1');
});

test('clearToken removes the stored token', async () => {
  await keychain.setToken('token-1');

  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

test('the token is excluded from transfers to another device', async () => {
  await keychain.setToken('token-1');

  const [options] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('setToken rejects when the keychain resolves to false', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(keychain.setToken('token-1')).rejects.toThrow('did not store');
});

test('getToken rejects when the keychain denies access', async () => {
  const error = new Error('User interaction is not allowed.');
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(keychain.getToken()).rejects.toBe(error);
});
