import { designApi } from './designApi';
import type { DesignPage, ListDesignsApiArg, UserPage } from './generatedApi';
import { getPageRequest, infiniteQueryOptions } from './paging';

export type FollowListKind = 'followers' | 'following';
type DesignFilter = Omit<ListDesignsApiArg, 'cursor' | 'limit'>;

const BLOCK_TAGS = ['Design', 'DesignList', 'Feed', 'User', 'UserList'] as const;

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
