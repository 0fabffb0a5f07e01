import { AxiosError, type AxiosInstance } from 'axios';
import { createOfflineError, toApiError } from '../services/api/apiError';
import type { Catalogue } from '../services/api/generatedApi';
import { DEVICE_SCOPE, readStoredValue, writeStoredValue } from '../services/storedValues';
import { finishRefresh, setCatalogue, startRefresh, type StoredCatalogue } from './catalogueSlice';
import { selectIsOnline } from './networkSlice';
import type { AppThunk } from './store';

const STORED_NAME = 'catalogue';

export function restoreCatalogue(): AppThunk {
  return async dispatch => {
    const stored = await readStoredValue<StoredCatalogue>(DEVICE_SCOPE, STORED_NAME);
    if (stored) {
      dispatch(setCatalogue(stored));
    }
  };
}

/** Returns null if the server's catalogue still has `etag`. */
async function fetchCatalogue(
  httpClient: AxiosInstance,
  etag: string | undefined,
): Promise<StoredCatalogue | null> {
  const response = await httpClient.get<Catalogue>('/catalogue', {
    headers: { 'If-None-Match': etag },
    validateStatus: status => status === 200 || status === 304,
  });
  if (response.status === 304) {
    return null;
  }
  // A captive portal answers 200 with HTML, which must not replace the offline copy.
  if (!Array.isArray(response.data.styles)) {
    throw new AxiosError('GET /catalogue returned no catalogue', AxiosError.ERR_BAD_RESPONSE);
  }
  return { content: response.data, etag: String(response.headers.etag) };
}

/** Never rejects: a failure is stored as the slice's `error`, and the current copy stays. */
export function refreshCatalogue(): AppThunk {
  return async (dispatch, getState, { httpClient, services }) => {
    const { isRefreshing, etag } = getState().catalogue;
    if (isRefreshing) {
      return;
    }
    dispatch(startRefresh());
    try {
      const catalogue = await fetchCatalogue(httpClient, etag);
      if (catalogue) {
        dispatch(setCatalogue(catalogue));
        await writeStoredValue(DEVICE_SCOPE, STORED_NAME, catalogue).catch((error: Error) =>
          services.recordError(error),
        );
      }
      dispatch(finishRefresh({ error: null }));
    } catch (cause) {
      const error = selectIsOnline(getState()) ? toApiError(cause) : createOfflineError();
      dispatch(finishRefresh({ error }));
    }
  };
}
