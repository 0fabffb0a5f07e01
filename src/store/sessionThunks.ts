import { API_TAGS, baseApi } from '../services/api/baseApi';
import type { SessionGrant } from '../services/api/generatedApi';
import type { FileService } from '../services/device/deviceServices';
import { IMAGE_CACHE_DIRECTORY } from '../services/fileCache';
import { deleteStoredValues, DEVICE_SCOPE, readStoredValue } from '../services/storedValues';
import {
  browseAsGuest,
  closeAccount,
  openAccount,
  selectOpenAccountId,
  selectToken,
  type SessionState,
} from './sessionSlice';
import type { AppThunk } from './store';

export type StoredSession = Pick<SessionState, 'account' | 'isBrowsingAsGuest'>;

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const stored = await readStoredValue<StoredSession>(DEVICE_SCOPE, 'session');
    if (stored?.account) {
      // An unreadable keychain entry, as after a restore to another phone, is an expired session.
      const token = await services.keychain.getToken().catch(() => null);
      dispatch(openAccount({ token, account: stored.account }));
    } else if (stored?.isBrowsingAsGuest) {
      dispatch(browseAsGuest());
    }
  };
}

export function startSession({ token, user }: SessionGrant): AppThunk {
  return async (dispatch, getState, { services }) => {
    const openAccountId = selectOpenAccountId(getState());
    if (openAccountId && openAccountId !== user.id) {
      await dispatch(endSession());
    }
    await services.keychain.setToken(token);
    dispatch(openAccount({ token, account: user }));
    dispatch(baseApi.util.invalidateTags([...API_TAGS]));
  };
}

/**
 * Removes the open account's data from memory and its caches from the phone. Its drafts stay
 * under its id, for its next sign-in, unless `deleteDrafts` is set.
 */
export function endSession({ deleteDrafts = false } = {}): AppThunk {
  return async (dispatch, getState, { services: { files, keychain, recordError } }) => {
    const accountId = selectOpenAccountId(getState());
    if (!accountId) {
      return;
    }
    // A step that fails must not leave the account open or skip the remaining steps.
    await keychain.clearToken().catch(recordError);
    await deleteUserImages(files).catch(recordError);
    dispatch(closeAccount());
    dispatch(baseApi.util.resetApiState());
    await deleteStoredValues(accountId, deleteDrafts ? '' : 'cache/').catch(recordError);
    if (deleteDrafts) {
      await files.deletePath(`documents/accounts/${accountId}`).catch(recordError);
    }
  };
}

async function deleteUserImages(files: FileService): Promise<void> {
  const cachedImages = await files.listFiles(IMAGE_CACHE_DIRECTORY);
  const userImages = cachedImages.filter(
    ({ path }) => !path.startsWith(`${IMAGE_CACHE_DIRECTORY}/catalogue_`),
  );
  await Promise.all(userImages.map(({ path }) => files.deletePath(path)));
}

/** Signing out also works offline: the token is then erased from the phone but not revoked. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { httpClient }) => {
    const headers = { Authorization: `Bearer ${selectToken(getState())}` };
    // An API endpoint would be aborted when `endSession` resets the API state.
    httpClient.post('/auth/signout', undefined, { headers }).catch(() => undefined);
    await dispatch(endSession());
  };
}
