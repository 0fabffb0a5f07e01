import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import axios from 'axios';
import { baseApi } from '../services/api/baseApi';
import type { DeviceServices } from '../services/device/deviceServices';
import { addCatalogueListeners } from './catalogueListeners';
import { catalogueSlice } from './catalogueSlice';
import { addDraftListeners } from './draftListeners';
import { draftsSlice } from './draftsSlice';
import { editorSlice } from './editorSlice';
import { networkSlice } from './networkSlice';
import { addOrderListeners } from './orderListeners';
import { pendingTogglesSlice } from './pendingTogglesSlice';
import { addSessionListeners } from './sessionListeners';
import { sessionSlice } from './sessionSlice';
import { addSocialListeners } from './socialListeners';
import type { StoreExtra } from './storeExtra';
import { toastSlice } from './toastSlice';

const REQUEST_TIMEOUT_MS = 30_000;

const rootReducer = combineSlices(
  baseApi,
  catalogueSlice,
  draftsSlice,
  editorSlice,
  networkSlice,
  pendingTogglesSlice,
  sessionSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;

export function createStore(services: DeviceServices): AppStore {
  const httpClient = axios.create({ baseURL: services.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const extra: StoreExtra = { services, httpClient };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({
    extra,
    onError: error => services.recordError(error as Error),
  });
  addSessionListeners(listeners.startListening);
  addCatalogueListeners(listeners.startListening);
  addDraftListeners(listeners.startListening);
  addSocialListeners(listeners.startListening);
  addOrderListeners(listeners.startListening);
  return configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}
