import Clipboard from '@react-native-clipboard/clipboard';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '../deviceServices';

export const sharing: SharingService = {
  async captureView(view, size) {
    // view-shot takes points and returns a path on iOS; it takes pixels and returns a URI on Android.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    return isIos ? `file://${location}` : location;
  },
  async shareImage(imageUri, message) {
    await Share.open({ url: imageUri, type: 'image/png', message, failOnCancel: false });
  },
  copyText: async text => Clipboard.setString(text),
};
