import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { accountApi } from '../../services/api/accountApi';
import type { SocialStartRequest } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { useLeaveAuth } from './useLeaveAuth';

export type ProviderName = SocialStartRequest['provider'];

interface SocialSignIn {
  signInWith: (provider: ProviderName) => Promise<void>;
  pendingProvider: ProviderName | null;
}

export function useSocialSignIn(): SocialSignIn {
  const { t } = useTranslation();
  const { signInBrowser } = useDeviceServices();
  const { showToast, showError } = useToast();
  const { leaveSignedIn } = useLeaveAuth();
  const [startSignIn] = accountApi.endpoints.startSocialSignIn.useMutation();
  const [exchangeCode] = accountApi.endpoints.exchangeSocialCode.useMutation();
  const [pendingProvider, setPendingProvider] = useState<ProviderName | null>(null);

  async function signInWith(provider: ProviderName): Promise<void> {
    const codeVerifier = toBase64url(randomBytes(32));
    const codeChallenge = toBase64url(sha256(utf8ToBytes(codeVerifier)));
    setPendingProvider(provider);
    try {
      const { authorizationUrl } = await startSignIn({
        socialStartRequest: { provider, codeChallenge, redirectUrl: signInBrowser.redirectUrl },
      }).unwrap();
      const resultUrl = await signInBrowser.openSignInPage(authorizationUrl);
      const query = new URLSearchParams(resultUrl?.split(/[?#]/)[1]);
      const code = query.get('code');
      if (code) {
        await leaveSignedIn(
          await exchangeCode({ socialExchangeRequest: { code, codeVerifier } }).unwrap(),
        );
      } else if (query.get('error') === 'failed') {
        showToast(t('auth.welcome.socialFailed'), 'error');
      }
    } catch (error) {
      showError(error);
    } finally {
      setPendingProvider(null);
    }
  }

  return { signInWith, pendingProvider };
}
