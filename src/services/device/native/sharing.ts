import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '../deviceServices';

export const sharing: SharingService = {
  async captureView(view, size) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile', ...size });
    return location.startsWith('/') ? `file://${location}` : location;
  },
  async shareImage(imageUri, message) {
    await Share.open({ url: imageUri, type: 'image/png', message, failOnCancel: false });
  },
  copyText: async text => Clipboard.setString(text),
};
