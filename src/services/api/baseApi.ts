import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { selectIsOnline, type NetworkState } from '../../store/networkSlice';
import { expireSession, selectToken, type SessionState } from '../../store/sessionSlice';
import type { StoreExtra } from '../../store/storeExtra';
import { createOfflineError, toApiError, type ApiError } from './apiError';

export const sendRequest: BaseQueryFn<
  AxiosRequestConfig & { body?: unknown },
  unknown,
  ApiError
> = async ({ body, headers, ...config }, { getState, dispatch, extra, signal }) => {
  const state = getState() as { session: SessionState; network: NetworkState };
  if (!selectIsOnline(state)) {
    return { error: createOfflineError() };
  }
  const token = selectToken(state);
  try {
    const response = await (extra as StoreExtra).httpClient.request<unknown>({
      ...config,
      data: body,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      signal,
    });
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    if (token && error.code === 'session_expired') {
      dispatch(expireSession(token));
    }
    return { error };
  }
};

export const API_TAGS = [
  'Account',
  'Design',
  'DesignList',
  'Feed',
  'Order',
  'User',
  'UserList',
] as const;

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: API_TAGS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
