import type { DeviceServices } from '../deviceServices';
import { pickAlbumImage } from './album';
import { getApiUrl } from './apiUrl';
import { camera } from './camera';
import { recordError } from './crashReporter';
import { files } from './files';
import { resizeImage } from './imageResizer';
import { keychain } from './keychain';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';
import {
  createSkiaSurface,
  interceptBackButton,
  openSystemSettings,
  playHaptic,
  subscribeToNetwork,
} from './system';

export const nativeServices: DeviceServices = {
  apiUrl: getApiUrl(),
  camera,
  files,
  keychain,
  sharing,
  signInBrowser,
  createSkiaSurface,
  interceptBackButton,
  openSystemSettings,
  pickAlbumImage,
  playHaptic,
  recordError,
  resizeImage,
  subscribeToNetwork,
};
