import html2canvas from 'html2canvas-pro';
import type { SharingService } from '../../src/services/device/deviceServices';

/** Sharing downloads the image and logs the message. */
export const sharing: SharingService = {
  // The web build of react-native-view-shot captures at screen size and then enlarges the image.
  async captureView(view, { width, height }) {
    const element = view.current as unknown as HTMLElement;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    await html2canvas(element, { canvas, scale: width / element.offsetWidth, logging: false });
    return canvas.toDataURL('image/png');
  },
  async shareImage(imageUri, message) {
    console.info(`Shared with message: ${message ?? '(none)'}`);
    Object.assign(document.createElement('a'), { href: imageUri, download: 'inkloom.png' }).click();
  },
  copyText: text => navigator.clipboard.writeText(text),
};
