import { toApiError } from '../services/api/apiError';
import { socialApi } from '../services/api/socialApi';
import { cacheLikeState, removeListedDesign, selectFeedQuery } from './designCache';
import { storeFeed } from './feedStorage';
import type { StartListening } from './store';

export function addSocialListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectFeedQuery(state).data !== selectFeedQuery(previousState).data,
    effect: (_action, { getState }) => storeFeed(getState()),
  });
  // A design's own response is newer than its copies in the lists.
  startListening({
    matcher: socialApi.endpoints.getDesign.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(cacheLikeState(payload.id, payload)),
  });
  startListening({
    matcher: socialApi.endpoints.getDesign.matchRejected,
    effect({ payload, meta }, { dispatch }) {
      if (toApiError(payload).status === 404) {
        dispatch(removeListedDesign(meta.arg.originalArgs.designId));
      }
    },
  });
}
