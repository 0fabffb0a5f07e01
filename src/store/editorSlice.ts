import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Rejection } from '../artwork/frameTransform';
import type { DesignDocument, SideName } from '../artwork/types';
import { closeAccount } from './sessionSlice';

export const MAX_HISTORY_LENGTH = 100;

/** A document, with the side on which the edit that separates it from the present was made. */
interface HistoryEntry {
  document: DesignDocument;
  sideName: SideName;
}

interface EditorState {
  draftId: string | null;
  document: DesignDocument | null;
  sideName: SideName;
  /** May name a layer that undo has removed; redo then restores the selection too. */
  selectedLayerId: string | null;
  undoStack: HistoryEntry[];
  redoStack: HistoryEntry[];
  lastGroupKey: string | null;
  /** Why the last resize or rotation was rejected, if it was. */
  editRejection: Rejection | null;
}

const initialState: EditorState = {
  draftId: null,
  document: null,
  sideName: 'front',
  selectedLayerId: null,
  undoStack: [],
  redoStack: [],
  lastGroupKey: null,
  editRejection: null,
};

/** Leaves out the glyphs, which are large and follow from a layer's other fields. */
function serializeDocument(document: DesignDocument): string {
  return JSON.stringify(document, (key, value: unknown) => (key === 'glyphs' ? undefined : value));
}

function restoreEntry(state: EditorState, source: HistoryEntry[], target: HistoryEntry[]): void {
  const entry = source.pop();
  if (entry && state.document) {
    target.push({ document: state.document, sideName: entry.sideName });
    Object.assign(state, entry, { lastGroupKey: null, editRejection: null });
  }
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openDocument(_state, action: PayloadAction<{ draftId: string; document: DesignDocument }>) {
      const { front, back } = action.payload.document;
      const isBackOnly = front.layers.length === 0 && back.layers.length > 0;
      return { ...initialState, ...action.payload, sideName: isBackOnly ? 'back' : 'front' };
    },
    closeDocument: () => initialState,
    /** Consecutive edits with one `groupKey` are one undo step, or none if they change nothing. */
    editDocument(draft, action: PayloadAction<{ document: DesignDocument; groupKey?: string }>) {
      const state = original(draft) as EditorState;
      const { document, groupKey } = action.payload;
      const serialized = serializeDocument(document);
      if (!state.document || serialized === serializeDocument(state.document)) {
        return state;
      }
      const groupStart = groupKey === state.lastGroupKey ? state.undoStack.at(-1) : undefined;
      const edited = { ...state, document, redoStack: [], lastGroupKey: groupKey ?? null };
      if (!groupStart) {
        const entry = { document: state.document, sideName: state.sideName };
        return { ...edited, undoStack: [...state.undoStack, entry].slice(-MAX_HISTORY_LENGTH) };
      }
      return serialized === serializeDocument(groupStart.document)
        ? { ...edited, undoStack: state.undoStack.slice(0, -1), lastGroupKey: null }
        : edited;
    },
    /** Discards the edits of `groupKey`, if they are the latest, without a redo step. */
    revertEditGroup(state, action: PayloadAction<string>) {
      if (state.lastGroupKey === action.payload) {
        restoreEntry(state, state.undoStack, []);
      }
    },
    undo: state => restoreEntry(state, state.undoStack, state.redoStack),
    redo: state => restoreEntry(state, state.redoStack, state.undoStack),
    showSide(state, action: PayloadAction<SideName>) {
      state.sideName = action.payload;
      state.selectedLayerId = null;
      state.editRejection = null;
    },
    setSelectedLayer(state, action: PayloadAction<string | null>) {
      state.selectedLayerId = action.payload;
    },
    setEditRejection(state, action: PayloadAction<Rejection | null>) {
      state.editRejection = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(closeAccount, () => initialState),
  selectors: {
    selectDocument: state => state.document,
    selectDraftId: state => state.draftId,
    selectSideName: state => state.sideName,
    selectSelectedLayer: state =>
      state.document?.[state.sideName].layers.find(layer => layer.id === state.selectedLayerId),
    selectCanUndo: state => state.undoStack.length > 0,
    selectCanRedo: state => state.redoStack.length > 0,
    selectEditRejection: state => state.editRejection,
  },
});

export const {
  openDocument,
  closeDocument,
  editDocument,
  revertEditGroup,
  undo,
  redo,
  showSide,
  setSelectedLayer,
  setEditRejection,
} = editorSlice.actions;

export const {
  selectDocument,
  selectDraftId,
  selectSideName,
  selectSelectedLayer,
  selectCanUndo,
  selectCanRedo,
  selectEditRejection,
} = editorSlice.selectors;
