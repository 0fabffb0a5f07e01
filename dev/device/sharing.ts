import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '../../src/services/device/deviceServices';

/** Sharing downloads the image and logs the message. */
export const sharing: SharingService = {
  captureView: (view, size) => captureRef(view, { format: 'png', result: 'data-uri', ...size }),
  async shareImage(imageUri, message) {
    console.info(`Shared with message: ${message ?? '(none)'}`);
    Object.assign(document.createElement('a'), { href: imageUri, download: 'inkloom.png' }).click();
  },
  copyText: text => navigator.clipboard.writeText(text),
};
