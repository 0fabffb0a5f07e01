import type { RouteTable } from '../../navigation/routeTable';

export type ProfileParamList = {
  UserProfile: { userId: string };
  FollowList: { userId: string; kind: 'followers' | 'following' };
  BlockedUsers: undefined;
};

export const profileRoutes: RouteTable<ProfileParamList> = {};
