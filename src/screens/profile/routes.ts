import type { RouteTable } from '../../navigation/routeTable';
import type { FollowListKind } from '../../services/api/socialApi';
import { BlockedUsersScreen } from '../moderation/BlockedUsersScreen';
import { FollowListScreen } from './FollowListScreen';
import { UserProfileScreen } from './UserProfileScreen';

export type ProfileParamList = {
  UserProfile: { userId: string };
  FollowList: { userId: string; kind: FollowListKind };
  BlockedUsers: undefined;
};

export const profileRoutes: RouteTable<ProfileParamList> = {
  UserProfile: { component: UserProfileScreen },
  FollowList: { component: FollowListScreen },
  BlockedUsers: { component: BlockedUsersScreen },
};
