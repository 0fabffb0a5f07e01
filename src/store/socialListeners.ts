import { toApiError } from '../services/api/apiError';
import { socialApi } from '../services/api/socialApi';
import { cacheLikeState, removeListedDesigns, selectFeedQuery } from './designCache';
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
        dispatch(removeListedDesigns(({ id }) => id === meta.arg.originalArgs.designId));
      }
    },
  });
  // The lists also reload after these two requests, but that can be slow or fail.
  startListening({
    matcher: socialApi.endpoints.deleteDesign.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(removeListedDesigns(({ id }) => id === meta.arg.originalArgs.designId)),
  });
  startListening({
    matcher: socialApi.endpoints.blockUser.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(removeListedDesigns(({ ownerId }) => ownerId === meta.arg.originalArgs.userId)),
  });
}
