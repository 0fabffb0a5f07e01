import html2canvas from 'html2canvas-pro';
import type { SharingService } from '../../src/services/device/deviceServices';

/** react-native-web draws an image as a CSS background, which html2canvas captures blurred. */
function showImageElements(_document: Document, element: HTMLElement): void {
  element.querySelectorAll('img').forEach(image => {
    image.previousElementSibling?.remove();
    Object.assign(image.style, { opacity: 1, objectFit: 'contain' });
  });
}

/** Sharing downloads the image and logs the message. */
export const sharing: SharingService = {
  // The web build of react-native-view-shot captures at screen size and then enlarges the image.
  async captureView(view, { width, height }) {
    const element = view.current as unknown as HTMLElement;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    await html2canvas(element, {
      canvas,
      scale: width / element.offsetWidth,
      logging: false,
      onclone: showImageElements,
    });
    return canvas.toDataURL('image/png');
  },
  async shareImage(imageUri, message) {
    console.info(`Shared with message: ${message ?? '(none)'}`);
    Object.assign(document.createElement('a'), { href: imageUri, download: 'inkloom.png' }).click();
  },
  copyText: text => navigator.clipboard.writeText(text),
};
