import { createOfflineError, toApiError } from '../services/api/apiError';
import type { FollowState } from '../services/api/generatedApi';
import { socialApi } from '../services/api/socialApi';
import { cacheLikeState } from './designCache';
import { selectIsOnline } from './networkSlice';
import {
  clearPendingToggle,
  selectPendingToggle,
  setPendingToggle,
  type ToggleKey,
} from './pendingTogglesSlice';
import { selectOpenAccountId } from './sessionSlice';
import type { AppDispatch, AppThunk } from './store';
import { showToast } from './toastSlice';

const { endpoints, util } = socialApi;

interface Toggle<Response> {
  key: ToggleKey;
  sendValue: (value: boolean) => Promise<Response>;
  cacheResponse: (response: Response) => void;
}

export function setLiked(designId: string, liked: boolean): AppThunk {
  return dispatch =>
    dispatch(
      setToggle(liked, {
        key: `like/${designId}`,
        sendValue(value) {
          const endpoint = value ? endpoints.likeDesign : endpoints.unlikeDesign;
          return dispatch(endpoint.initiate({ designId }, { track: false })).unwrap();
        },
        cacheResponse: state => dispatch(cacheLikeState(designId, state)),
      }),
    );
}

export function setFollowing(userId: string, following: boolean): AppThunk {
  return dispatch =>
    dispatch(
      setToggle(following, {
        key: `follow/${userId}`,
        sendValue(value) {
          const endpoint = value ? endpoints.followUser : endpoints.unfollowUser;
          return dispatch(endpoint.initiate({ userId }, { track: false })).unwrap();
        },
        cacheResponse: state => dispatch(cacheFollowState(userId, state)),
      }),
    );
}

/** Shows `value` at once. One request runs at a time for a key, so the last value always wins. */
function setToggle<Response>(value: boolean, toggle: Toggle<Response>): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) {
      dispatch(showToast(createOfflineError().message, 'error'));
      return;
    }
    const isSending = selectPendingToggle(getState(), toggle.key) !== undefined;
    dispatch(setPendingToggle({ key: toggle.key, value }));
    if (!isSending) {
      await dispatch(sendToggle(value, toggle)).catch((error: unknown) => {
        dispatch(clearPendingToggle(toggle.key));
        dispatch(showToast(toApiError(error).message, 'error'));
      });
    }
  };
}

function sendToggle<Response>(value: boolean, toggle: Toggle<Response>): AppThunk {
  return async (dispatch, getState) => {
    const response = await toggle.sendValue(value);
    // A query that started before the request would write the old value over the response.
    await waitForRunningQueries(dispatch);
    const pendingValue = selectPendingToggle(getState(), toggle.key);
    const isAccountClosed = pendingValue === undefined;
    if (isAccountClosed) {
      return;
    }
    toggle.cacheResponse(response);
    if (pendingValue === value) {
      dispatch(clearPendingToggle(toggle.key));
    } else {
      await dispatch(sendToggle(pendingValue, toggle));
    }
  };
}

async function waitForRunningQueries(dispatch: AppDispatch): Promise<void> {
  const queries = dispatch(util.getRunningQueriesThunk());
  if (queries.length > 0) {
    await Promise.all(queries);
    await waitForRunningQueries(dispatch);
  }
}

function cacheFollowState(userId: string, followState: FollowState): AppThunk<void> {
  const updateUser = (user: FollowState) => void Object.assign(user, followState);
  return (dispatch, getState) => {
    dispatch(util.updateQueryData('getProfile', { userId }, updateUser));
    for (const list of util.selectCachedArgsForQuery(getState(), 'getFollowPages')) {
      dispatch(
        util.updateQueryData('getFollowPages', list, ({ pages }) =>
          pages.flatMap(page => page.items.filter(({ id }) => id === userId)).forEach(updateUser),
        ),
      );
    }
    const accountId = selectOpenAccountId(getState()) ?? undefined;
    dispatch(util.invalidateTags(['Feed', { type: 'User', id: accountId }]));
  };
}
