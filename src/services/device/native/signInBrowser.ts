import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import type { SignInBrowserService } from '../deviceServices';

const REDIRECT_URL = 'inkloom://sign-in';
// Android can report the closed tab before it delivers the link that closed it.
const LINK_DELIVERY_TIMEOUT_MS = 500;

export const signInBrowser: SignInBrowserService = {
  redirectUrl: REDIRECT_URL,
  async openSignInPage(url) {
    let subscription: { remove(): void } | undefined;
    try {
      return await new Promise<string | null>((resolve, reject) => {
        subscription = Linking.addEventListener('url', link => {
          if (link.url.startsWith(REDIRECT_URL)) {
            resolve(link.url);
            closeBrowser();
          }
        });
        const onClose = () => setTimeout(() => resolve(null), LINK_DELIVERY_TIMEOUT_MS);
        openBrowser(url, { dismissButtonStyle: 'cancel', onClose }).catch(reject);
      });
    } finally {
      subscription?.remove();
    }
  },
};
