import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CreateScreen } from '../screens/create/CreateScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Profile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
