import type { RouteTable } from '../../navigation/routeTable';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ResetRequest: { email: string };
  ResetConfirm: { email: string };
};

export const authRoutes: RouteTable<AuthParamList> = {};
