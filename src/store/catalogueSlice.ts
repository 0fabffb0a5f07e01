import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Catalogue } from '../services/api/generatedApi';

export interface StoredCatalogue {
  content: Catalogue;
  etag: string;
}

const initialState: Partial<StoredCatalogue> = {};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: { setCatalogue: (_state, action: PayloadAction<StoredCatalogue>) => action.payload },
});

export const { setCatalogue } = catalogueSlice.actions;
