import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DesignDocument, SideName } from '../artwork/types';
import { closeAccount } from './sessionSlice';

export const MAX_HISTORY_LENGTH = 100;

interface EditorState {
  draftId: string | null;
  document: DesignDocument | null;
  sideName: SideName;
  selectedLayerId: string | null;
  undoStack: DesignDocument[];
  redoStack: DesignDocument[];
  lastGroupKey: string | null;
}

const initialState: EditorState = {
  draftId: null,
  document: null,
  sideName: 'front',
  selectedLayerId: null,
  undoStack: [],
  redoStack: [],
  lastGroupKey: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openDocument: (
      _state,
      action: PayloadAction<{ draftId: string; document: DesignDocument }>,
    ) => ({ ...initialState, ...action.payload }),
    /** Consecutive edits with the same `groupKey` are one undo step. */
    editDocument(state, action: PayloadAction<{ document: DesignDocument; groupKey?: string }>) {
      const { document, groupKey } = action.payload;
      if (state.document && groupKey !== state.lastGroupKey) {
        state.undoStack = [...state.undoStack, state.document].slice(-MAX_HISTORY_LENGTH);
      }
      state.document = document;
      state.redoStack = [];
      state.lastGroupKey = groupKey ?? null;
    },
  },
  extraReducers: builder => builder.addCase(closeAccount, () => initialState),
});

export const { openDocument, editDocument } = editorSlice.actions;
