import { designApi } from './designApi';
import type { DesignPage, ListDesignsApiArg, UserPage } from './generatedApi';

export type FollowListKind = 'followers' | 'following';
type DesignFilter = Omit<ListDesignsApiArg, 'cursor' | 'limit'>;

/** RTK Query reads a null page parameter as "no more pages", so the first cursor is empty. */
const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

const BLOCK_TAGS = ['Design', 'DesignList', 'Feed', 'User', 'UserList'] as const;

function getPageRequest(url: string, cursor: string, filter?: DesignFilter) {
  return { url, params: { ...filter, cursor: cursor || undefined } };
}

export const socialApi = designApi
  .enhanceEndpoints({
    endpoints: {
      getProfile: { providesTags: (_result, _error, { userId }) => [{ type: 'User', id: userId }] },
      blockUser: { invalidatesTags: (_result, error) => (error ? [] : BLOCK_TAGS) },
      unblockUser: { invalidatesTags: (_result, error) => (error ? [] : BLOCK_TAGS) },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getFeedPages: build.infiniteQuery<DesignPage, void, string>({
        infiniteQueryOptions,
        query: ({ pageParam }) => getPageRequest('/feed', pageParam),
        providesTags: ['Feed'],
      }),
      getDesignPages: build.infiniteQuery<DesignPage, DesignFilter, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => getPageRequest('/designs', pageParam, queryArg),
        providesTags: ['DesignList'],
      }),
      getFollowPages: build.infiniteQuery<
        UserPage,
        { userId: string; kind: FollowListKind },
        string
      >({
        infiniteQueryOptions,
        query: ({ queryArg: { userId, kind }, pageParam }) =>
          getPageRequest(`/users/${userId}/${kind}`, pageParam),
        providesTags: ['UserList'],
      }),
      getBlockedPages: build.infiniteQuery<UserPage, void, string>({
        infiniteQueryOptions,
        query: ({ pageParam }) => getPageRequest('/users/me/blocks', pageParam),
        providesTags: ['UserList'],
      }),
    }),
  });
