import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from '../screens/auth/routes';
import type { CheckoutParamList } from '../screens/checkout/routes';
import type { CreateParamList } from '../screens/create/routes';
import type { DesignParamList } from '../screens/design/routes';
import type { EditorParamList } from '../screens/editor/routes';
import type { LibraryParamList } from '../screens/library/routes';
import type { OrdersParamList } from '../screens/orders/routes';
import type { ProductParamList } from '../screens/product/routes';
import type { ProfileParamList } from '../screens/profile/routes';
import type { SettingsParamList } from '../screens/settings/routes';

export type TabParamList = {
  Feed: undefined;
  Create: undefined;
  Orders: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  CheckoutParamList &
  CreateParamList &
  DesignParamList &
  EditorParamList &
  LibraryParamList &
  OrdersParamList &
  ProductParamList &
  ProfileParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
