import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { DesignPage } from '../services/api/generatedApi';
import { socialApi } from '../services/api/socialApi';
import { DEVICE_SCOPE, readStoredValue, writeStoredValue } from '../services/storedValues';
import { selectFeedQuery } from './designCache';
import { selectOpenAccountId } from './sessionSlice';
import type { AppThunk, RootState } from './store';

const STORED_NAME = 'cache/feed';
const STORED_PAGE_COUNT = 2;

type StoredFeed = InfiniteData<DesignPage, string>;

function selectStorageScope(state: RootState): string {
  return selectOpenAccountId(state) ?? DEVICE_SCOPE;
}

export async function storeFeed(state: RootState): Promise<void> {
  const { data } = selectFeedQuery(state);
  if (data) {
    const feed: StoredFeed = {
      pages: data.pages.slice(0, STORED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
    };
    await writeStoredValue(selectStorageScope(state), STORED_NAME, feed);
  }
}

/** Loads the stored pages into the query cache, unless it already has the feed. */
export function restoreFeed(): AppThunk {
  return async (dispatch, getState) => {
    const value = await readStoredValue<StoredFeed>(selectStorageScope(getState()), STORED_NAME);
    if (value && selectFeedQuery(getState()).isUninitialized) {
      dispatch(
        socialApi.util.upsertQueryEntries([
          { endpointName: 'getFeedPages', arg: undefined, value },
        ]),
      );
    }
  };
}
