import { isAnyOf } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { baseApi } from '../services/api/baseApi';
import { cacheFile } from '../services/fileCache';
import { listOfflineFiles } from '../services/offlineFiles';
import { selectCatalogueIndex } from './catalogueIndex';
import { finishRefresh } from './catalogueSlice';
import { refreshCatalogue } from './catalogueThunks';
import { selectIsOnline } from './networkSlice';
import type { RootState, StartListening } from './store';

/** Time for a screen to send its queries, or to download the images that they returned. */
export const IDLE_DELAY_MS = 2_000;

function hasPendingQuery(state: RootState): boolean {
  return Object.values(state.api.queries).some(query => query?.status === QueryStatus.pending);
}

export function addCatalogueListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(baseApi.internalActions.onFocus, baseApi.internalActions.onOnline),
    effect: (_action, { dispatch }) => dispatch(refreshCatalogue()),
  });

  // Downloads one file at a time, and only while no screen is waiting for its data.
  startListening({
    predicate: action => finishRefresh.match(action) && action.payload.error === null,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(IDLE_DELAY_MS);
      for (const file of listOfflineFiles(selectCatalogueIndex(listenerApi.getState()))) {
        while (hasPendingQuery(listenerApi.getState())) {
          await listenerApi.condition((_nextAction, state) => !hasPendingQuery(state));
          await listenerApi.delay(IDLE_DELAY_MS);
        }
        if (!selectIsOnline(listenerApi.getState())) {
          return;
        }
        // A file that fails is requested again on first use and after the next refresh.
        const download = cacheFile(listenerApi.extra.services, file.url, file.directory);
        await listenerApi.pause(download.catch(() => null));
      }
    },
  });
}
