import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { DesignDocument } from '../artwork/types';
import { closeAccount } from './sessionSlice';

export interface Draft {
  id: string;
  /** The saved design that this draft edits. */
  designId: string | null;
  document: DesignDocument;
  updatedAt: number;
}

const draftsAdapter = createEntityAdapter<Draft>();

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState(),
  reducers: {},
  extraReducers: builder => builder.addCase(closeAccount, () => draftsAdapter.getInitialState()),
});
