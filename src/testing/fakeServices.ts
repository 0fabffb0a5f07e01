import type { DeviceServices } from '../services/device/deviceServices';

const getPath = uri => uri.replace('file:///', '');

/** In-memory services. Pass `overrides` for any other service that a test uses. */
export function createFakeServices(overrides: Partial<DeviceServices> = {}) {
  const contents = new Map();
  let token = null;
  const listPaths = root => [...contents.keys()].filter(path => `${path}/`.startsWith(`${root}/`));
  return {
    apiUrl: 'test://api',
    files: {
      contents,
      getFileUri: async path => (contents.has(path) ? `file:///${path}` : null),
      readFile: async path => contents.get(path),
      downloadFile: jest.fn(async (url, path) => void contents.set(path, Buffer.from(url))),
      copyFile: async (uri, path) => void contents.set(path, contents.get(getPath(uri))),
      listFiles: async directory =>
        listPaths(directory).map((path, index) => ({
          path,
          byteCount: contents.get(path).length,
          modifiedAt: index,
        })),
      deletePath: async root => listPaths(root).forEach(path => contents.delete(path)),
      readTemporaryFile: async uri => contents.get(getPath(uri)),
      deleteTemporaryFile: async uri => void contents.delete(getPath(uri)),
      createFormPart: async uri => uri,
    },
    keychain: {
      getToken: async () => token,
      setToken: async value => void (token = value),
      clearToken: async () => void (token = null),
    },
    // Required here, so that only the tests that draw load Skia.
    createSkiaSurface: (width, height) =>
      require('@shopify/react-native-skia').Skia.Surface.Make(width, height),
    interceptBackButton: jest.fn(() => () => {}),
    openSystemSettings: jest.fn(),
    playHaptic: jest.fn(),
    recordError: jest.fn(),
    subscribeToNetwork: () => () => {},
    ...overrides,
  } as DeviceServices;
}
