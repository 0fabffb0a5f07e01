import { Skia } from '@shopify/react-native-skia';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import { pickAlbumImage } from './album';
import { camera } from './camera';
import { files } from './files';
import { resizeImage } from './imageResizer';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';

const TOKEN_KEY = 'preview.token';

export const browserServices: DeviceServices = {
  apiUrl: `http://${location.hostname}:${import.meta.env.API_PORT ?? 8000}`,
  camera,
  files,
  keychain: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  sharing,
  signInBrowser,
  // A CPU surface, because the browser allows few WebGL contexts.
  createSkiaSurface: (width, height) => Skia.Surface.Make(width, height),
  openSystemSettings: async () => alert('On a phone, this opens the settings of Inkloom.'),
  pickAlbumImage,
  playHaptic: kind => console.debug(`Haptic: ${kind}`),
  recordError: error => console.error(error),
  resizeImage,
  // The preview, like an iPhone, has no back button.
  interceptBackButton: () => () => {},
  subscribeToNetwork(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
