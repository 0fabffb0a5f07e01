import { SLIDE_UP_OPTIONS, type RouteTable } from '../../navigation/routeTable';
import { ResetConfirmScreen } from './ResetConfirmScreen';
import { ResetRequestScreen } from './ResetRequestScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: { email: string };
  ResetRequest: { email: string };
  ResetConfirm: { email: string };
};

export const authRoutes: RouteTable<AuthParamList> = {
  Welcome: { component: WelcomeScreen, options: SLIDE_UP_OPTIONS },
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ResetRequest: { component: ResetRequestScreen },
  ResetConfirm: { component: ResetConfirmScreen },
};
