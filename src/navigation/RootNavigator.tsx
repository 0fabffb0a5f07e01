import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { authRoutes } from '../screens/auth/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { createRoutes } from '../screens/create/routes';
import { designRoutes } from '../screens/design/routes';
import { editorRoutes } from '../screens/editor/routes';
import { libraryRoutes } from '../screens/library/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { productRoutes } from '../screens/product/routes';
import { profileRoutes } from '../screens/profile/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { accountApi } from '../services/api/accountApi';
import { useAppSelector } from '../store/hooks';
import { selectToken } from '../store/sessionSlice';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const ROUTES = {
  ...authRoutes,
  ...checkoutRoutes,
  ...createRoutes,
  ...designRoutes,
  ...editorRoutes,
  ...libraryRoutes,
  ...ordersRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...settingsRoutes,
};

export function RootNavigator() {
  const isWelcomeDone = useAppSelector(
    ({ session }) => session.account !== null || session.isBrowsingAsGuest,
  );
  // Keeps the stored account current, and detects a session that was revoked.
  accountApi.endpoints.getAccount.useQuerySubscription(undefined, {
    skip: !useAppSelector(selectToken),
  });
  return (
    <Stack.Navigator
      initialRouteName={isWelcomeDone ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(ROUTES).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParamList}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
