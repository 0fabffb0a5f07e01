import { isAnyOf } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { designApi } from '../services/api/designApi';
import type { FilePath } from '../services/device/deviceServices';
import {
  getEditorCopyPath,
  getImageDirectory,
  getOriginalPath,
  listImageLayers,
  STOCK_IMAGE_DIRECTORY,
} from '../services/layerImages';
import {
  addDrafts,
  deleteDraft,
  isPersistent,
  selectDraft,
  selectHasWriteFailed,
  selectOpenDraft,
  selectPersistentDrafts,
  setWriteFailed,
  updateDraft,
} from './draftsSlice';
import { DraftWriter, readDrafts } from './draftStorage';
import { selectOpenAccountId } from './sessionSlice';
import type { AppThunk, RootState, StartListening } from './store';
import { showToast } from './toastSlice';

/** Lists the image files of the drafts and of the open draft's undo and redo steps. */
function selectReferencedPaths(state: RootState): FilePath[] {
  const { undoStack, redoStack } = state.editor;
  const history = selectOpenDraft(state) ? [...undoStack, ...redoStack] : [];
  return [...Object.values(state.drafts.entities), ...history]
    .flatMap(({ document }) => listImageLayers(document))
    .flatMap(layer => [getEditorCopyPath(layer), getOriginalPath(layer)]);
}

function deleteUnreferencedFiles(accountId: string | null, paths: FilePath[]): AppThunk {
  return async (_dispatch, getState, { services }) => {
    // After sign-out the state no longer has the drafts that refer to these files.
    if (selectOpenAccountId(getState()) !== accountId) {
      return;
    }
    const referencedPaths = new Set(selectReferencedPaths(getState()));
    const unreferencedPaths = [...new Set(paths)].filter(path => !referencedPaths.has(path));
    await Promise.all(unreferencedPaths.map(path => services.files.deletePath(path)));
  };
}

/** Also deletes the files that only the undo history of a killed app referred to. */
function restoreDrafts(accountId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const imageFiles = [
      ...(await services.files.listFiles(getImageDirectory(accountId))),
      ...(await services.files.listFiles(STOCK_IMAGE_DIRECTORY)),
    ];
    const { drafts, errors } = await readDrafts(accountId);
    errors.forEach(error => services.recordError(error));
    if (selectOpenAccountId(getState()) === accountId) {
      dispatch(addDrafts(drafts));
    }
    if (errors.length === 0) {
      const paths = imageFiles.map(({ path }) => path);
      await dispatch(deleteUnreferencedFiles(accountId, paths));
    }
  };
}

export function addDraftListeners(startListening: StartListening): void {
  addEditListeners(startListening);
  addStorageListeners(startListening);
}

function addEditListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, { editor }, { editor: previous }) =>
      editor.draftId === previous.draftId && editor.document !== previous.document,
    effect(_action, { dispatch, getState }) {
      const { draftId, document } = getState().editor;
      if (draftId && document) {
        dispatch(updateDraft(draftId, { document }));
      }
    },
  });

  startListening({
    predicate: hasOpenDraftChanged,
    effect(_action, { dispatch, getOriginalState }) {
      const closedDraft = selectOpenDraft(getOriginalState());
      if (closedDraft && !isPersistent(closedDraft)) {
        dispatch(deleteDraft(closedDraft.id));
      }
    },
  });

  // Otherwise saving an older draft would publish a design that has since been made private.
  startListening({
    matcher: designApi.endpoints.updateDesignVisibility.matchFulfilled,
    effect({ payload: { id, visibility, allowRemix } }, { dispatch, getState }) {
      const draft = selectPersistentDrafts(getState()).find(({ designId }) => designId === id);
      if (draft) {
        dispatch(updateDraft(draft.id, { details: { ...draft.details, visibility, allowRemix } }));
      }
    },
  });
}

function hasOpenDraftChanged(_action: unknown, state: RootState, previous: RootState): boolean {
  return state.editor.draftId !== previous.editor.draftId;
}

function addStorageListeners(startListening: StartListening): void {
  const writer = new DraftWriter();

  startListening({
    predicate: (_action, state, previousState) =>
      selectOpenAccountId(state) !== selectOpenAccountId(previousState),
    async effect(_action, { dispatch, getState }) {
      const accountId = selectOpenAccountId(getState());
      if (accountId) {
        await dispatch(restoreDrafts(accountId));
      }
    },
  });

  const isDraftChange = isAnyOf(updateDraft, deleteDraft);
  startListening({
    matcher: isDraftChange,
    async effect(action, { dispatch, getState }) {
      const accountId = selectOpenAccountId(getState());
      if (!accountId) {
        return;
      }
      const draftId = deleteDraft.match(action) ? action.payload : action.payload.id;
      const draft = selectDraft(getState(), draftId);
      writer.enqueueWrite({
        accountId,
        draftId,
        draft: draft && isPersistent(draft) ? draft : null,
      });
      try {
        await writer.flushWrites();
        if (selectHasWriteFailed(getState())) {
          dispatch(setWriteFailed(false));
        }
      } catch {
        if (!selectHasWriteFailed(getState())) {
          dispatch(setWriteFailed(true));
          dispatch(showToast(t('create.drafts.writeFailed'), 'error'));
        }
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      deleteDraft.match(action) || hasOpenDraftChanged(action, state, previousState),
    async effect(_action, { dispatch, getOriginalState }) {
      const previousState = getOriginalState();
      const paths = selectReferencedPaths(previousState);
      // After a failed write, the stored version of a draft may still refer to these files.
      const [flush] = await Promise.allSettled([writer.flushWrites()]);
      if (flush.status === 'fulfilled') {
        await dispatch(deleteUnreferencedFiles(selectOpenAccountId(previousState), paths));
      }
    },
  });
}
