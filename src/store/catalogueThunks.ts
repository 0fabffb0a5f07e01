import type { Catalogue } from '../services/api/generatedApi';
import { DEVICE_SCOPE, readStoredValue, writeStoredValue } from '../services/storedValues';
import { setCatalogue, type StoredCatalogue } from './catalogueSlice';
import type { AppThunk } from './store';

export function restoreCatalogue(): AppThunk {
  return async dispatch => {
    const stored = await readStoredValue<StoredCatalogue>(DEVICE_SCOPE, 'catalogue');
    if (stored) {
      dispatch(setCatalogue(stored));
    }
  };
}

export function refreshCatalogue(): AppThunk {
  return async (dispatch, getState, { httpClient }) => {
    const response = await httpClient.get<Catalogue>('/catalogue', {
      headers: { 'If-None-Match': getState().catalogue.etag },
      validateStatus: status => status === 200 || status === 304,
    });
    if (response.status === 200) {
      const stored = { content: response.data, etag: String(response.headers.etag) };
      dispatch(setCatalogue(stored));
      await writeStoredValue(DEVICE_SCOPE, 'catalogue', stored);
    }
  };
}
