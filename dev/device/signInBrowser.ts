import type { SignInBrowserService } from '../../src/services/device/deviceServices';

const REDIRECT_URL = `${location.origin}/sign-in.html`;
const CLOSE_POLL_INTERVAL_MS = 300;

/** A pop-up window replaces the system browser, and public/sign-in.html replaces the deep link. */
export const signInBrowser: SignInBrowserService = {
  redirectUrl: REDIRECT_URL,
  openSignInPage: url =>
    new Promise(resolve => {
      const popup = window.open(url, '_blank', 'width=480,height=720');
      const closeTimer = setInterval(() => {
        if (!popup || popup.closed) {
          finishSignIn(null);
        }
      }, CLOSE_POLL_INTERVAL_MS);
      function handleMessage({ source, origin, data }: MessageEvent<string>): void {
        if (source === popup && origin === location.origin) {
          finishSignIn(data);
        }
      }
      function finishSignIn(resultUrl: string | null): void {
        clearInterval(closeTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(resultUrl);
      }
      window.addEventListener('message', handleMessage);
    }),
};
