import { baseApi } from '../services/api/baseApi';
import { openOrderSocket } from '../services/api/orderSocket';
import { selectIsOnline } from './networkSlice';
import { expireSession, selectToken } from './sessionSlice';
import type { RootState, StartListening } from './store';

/** The socket is open while the app is online, in the foreground and holds any order. */
function selectSocketToken(state: RootState): string | null {
  const hasOrders = baseApi.util.selectInvalidatedBy(state, ['Order']).length > 0;
  return hasOrders && selectIsOnline(state) && state.api.config.focused ? selectToken(state) : null;
}

export function addOrderListeners(startListening: StartListening): void {
  let closeSocket: (() => void) | undefined;
  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect(_action, { dispatch, getState, extra }) {
      closeSocket?.();
      const token = selectSocketToken(getState());
      if (token) {
        closeSocket = openOrderSocket({
          apiUrl: extra.services.apiUrl,
          token,
          onChange: () => dispatch(baseApi.util.invalidateTags(['Order'])),
          onUnauthorized: () => dispatch(expireSession(token)),
        });
      }
    },
  });
}
