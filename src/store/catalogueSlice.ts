import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/api/apiError';
import type { Catalogue } from '../services/api/generatedApi';

export interface StoredCatalogue {
  content: Catalogue;
  etag: string;
}

interface CatalogueState extends Partial<StoredCatalogue> {
  isRefreshing: boolean;
  /** The error of the last finished refresh. */
  error: ApiError | null;
}

const initialState: CatalogueState = { isRefreshing: false, error: null };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    setCatalogue(state, { payload }: PayloadAction<StoredCatalogue>) {
      state.content = payload.content;
      state.etag = payload.etag;
    },
    startRefresh(state) {
      state.isRefreshing = true;
    },
    finishRefresh(state, { payload }: PayloadAction<Pick<CatalogueState, 'error'>>) {
      state.isRefreshing = false;
      state.error = payload.error;
    },
  },
});

export const { setCatalogue, startRefresh, finishRefresh } = catalogueSlice.actions;
