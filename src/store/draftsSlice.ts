import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { SIDE_NAMES, type DesignDocument } from '../artwork/types';
import type { DesignDetail } from '../services/api/generatedApi';
import { closeAccount } from './sessionSlice';
import type { RootState } from './store';

/** The fields of the Save dialog. */
export type DesignDetails = Pick<DesignDetail, 'title' | 'visibility' | 'allowRemix'>;

export interface Draft {
  id: string;
  /** The saved design that this draft edits. */
  designId: string | null;
  document: DesignDocument;
  details: DesignDetails;
  /** The server's id for each image that it has received, by the layer's `imageId`. */
  uploadIds: Record<string, string>;
  /** Null until the first edit. */
  updatedAt: number | null;
}

export type PersistentDraft = Draft & { updatedAt: number };

type DraftChanges = Partial<Omit<Draft, 'id' | 'updatedAt'>>;

/** An untouched or empty draft exists in memory only, and is not listed. */
export function isPersistent(draft: Draft): draft is PersistentDraft {
  return (
    draft.updatedAt !== null && SIDE_NAMES.some(name => draft.document[name].layers.length > 0)
  );
}

const draftsAdapter = createEntityAdapter<Draft>();
const initialState = draftsAdapter.getInitialState({ hasWriteFailed: false });

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    addDrafts: (state, action: PayloadAction<Draft[]>) => draftsAdapter.addMany(state, action),
    updateDraft: {
      prepare: (id: string, changes: DraftChanges) => ({
        payload: { id, changes: { ...changes, updatedAt: Date.now() } },
      }),
      reducer: (state, action: PayloadAction<{ id: string; changes: Partial<Draft> }>) =>
        draftsAdapter.updateOne(state, action),
    },
    deleteDraft: (state, action: PayloadAction<string>) => draftsAdapter.removeOne(state, action),
    setWriteFailed(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
  selectors: { selectHasWriteFailed: state => state.hasWriteFailed },
  extraReducers: builder => builder.addCase(closeAccount, () => initialState),
});

export const { addDrafts, updateDraft, deleteDraft, setWriteFailed } = draftsSlice.actions;
export const { selectHasWriteFailed } = draftsSlice.selectors;

export function selectDraft(state: RootState, draftId: string | null): Draft | undefined {
  return draftId === null ? undefined : state.drafts.entities[draftId];
}

export function selectOpenDraft(state: RootState): Draft | undefined {
  return selectDraft(state, state.editor.draftId);
}

/** Most recently edited first. */
export const selectPersistentDrafts = createSelector(
  (state: RootState) => state.drafts.entities,
  drafts =>
    Object.values(drafts)
      .filter(isPersistent)
      .sort((first, second) => second.updatedAt - first.updatedAt),
);
