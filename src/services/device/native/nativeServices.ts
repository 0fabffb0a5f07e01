import NetInfo from '@react-native-community/netinfo';
import { Skia } from '@shopify/react-native-skia';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { DeviceServices } from '../deviceServices';
import { pickAlbumImage } from './album';
import { apiUrl } from './apiUrl';
import { camera } from './camera';
import { recordError } from './crashReporter';
import { files } from './files';
import { resizeImage } from './imageResizer';
import { keychain } from './keychain';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const nativeServices: DeviceServices = {
  apiUrl,
  camera,
  files,
  keychain,
  sharing,
  signInBrowser,
  createSkiaSurface: (width, height) => Skia.Surface.MakeOffscreen(width, height),
  openSystemSettings: () => Linking.openSettings(),
  pickAlbumImage,
  playHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  recordError,
  resizeImage,
  subscribeToNetwork: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
