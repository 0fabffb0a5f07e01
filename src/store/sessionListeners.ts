import { t } from 'i18next';
import { API_TAGS, baseApi } from '../services/api/baseApi';
import { DEVICE_SCOPE, writeStoredValue } from '../services/storedValues';
import { expireSession } from './sessionSlice';
import type { StoredSession } from './sessionThunks';
import type { StartListening } from './store';
import { showToast } from './toastSlice';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.session !== previousState.session,
    async effect(_action, listenerApi) {
      const { account, isBrowsingAsGuest } = listenerApi.getState().session;
      const storedSession: StoredSession = { account, isBrowsingAsGuest };
      await writeStoredValue(DEVICE_SCOPE, 'session', storedSession);
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      expireSession.match(action) && state.session !== previousState.session,
    async effect(_action, { dispatch, extra }) {
      dispatch(showToast(t('common.sessionEnded'), 'information'));
      dispatch(baseApi.util.invalidateTags([...API_TAGS]));
      await extra.services.keychain.clearToken();
    },
  });
}
