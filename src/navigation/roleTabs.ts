import type { ComponentType } from 'react';
import type { Role } from '../../domain/users';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MeasurementsScreen } from '../screens/measurements/MeasurementsScreen';
import { ShopSetupScreen } from '../screens/myShop/ShopSetupScreen';
import { MyOrdersScreen } from '../screens/orders/MyOrdersScreen';
import { OrderInboxScreen } from '../screens/orders/OrderInboxScreen';
import { ReportedReviewsScreen } from '../screens/verifier/ReportedReviewsScreen';
import { VerifierQueueScreen } from '../screens/verifier/VerifierQueueScreen';
import type { TabRoutes, TabScreenProps } from './routes';

type TabIconName =
  | 'body'
  | 'chatbubbles'
  | 'compass'
  | 'flag'
  | 'person'
  | 'receipt'
  | 'shield-checkmark'
  | 'stats-chart'
  | 'storefront';

export type TabDefinition<Names extends keyof TabRoutes = keyof TabRoutes> = {
  [Name in Names]: {
    name: Name;
    label: string;
    icon: TabIconName;
    getComponent: () => ComponentType<TabScreenProps<Name>>;
    badge?: 'orders' | 'chats';
  };
}[Names];

const CHATS_TAB: TabDefinition = {
  name: 'Chats',
  label: 'Chats',
  icon: 'chatbubbles',
  getComponent: () => ChatsScreen,
  badge: 'chats',
};

const ACCOUNT_TAB: TabDefinition = {
  name: 'Account',
  label: 'Account',
  icon: 'person',
  getComponent: () => AccountScreen,
};

export const ROLE_TABS: Record<Role, TabDefinition[]> = {
  customer: [
    { name: 'Discover', label: 'Discover', icon: 'compass', getComponent: () => DiscoverScreen },
    {
      name: 'MyOrders',
      label: 'Orders',
      icon: 'receipt',
      getComponent: () => MyOrdersScreen,
      badge: 'orders',
    },
    CHATS_TAB,
    {
      name: 'Measurements',
      label: 'Measurements',
      icon: 'body',
      getComponent: () => MeasurementsScreen,
    },
    ACCOUNT_TAB,
  ],
  shop: [
    {
      name: 'Dashboard',
      label: 'Dashboard',
      icon: 'stats-chart',
      getComponent: () => DashboardScreen,
    },
    {
      name: 'OrderInbox',
      label: 'Orders',
      icon: 'receipt',
      getComponent: () => OrderInboxScreen,
      badge: 'orders',
    },
    CHATS_TAB,
    { name: 'ShopSetup', label: 'Shop', icon: 'storefront', getComponent: () => ShopSetupScreen },
    ACCOUNT_TAB,
  ],
  verifier: [
    {
      name: 'VerifierQueue',
      label: 'Queue',
      icon: 'shield-checkmark',
      getComponent: () => VerifierQueueScreen,
    },
    {
      name: 'ReportedReviews',
      label: 'Reports',
      icon: 'flag',
      getComponent: () => ReportedReviewsScreen,
    },
    ACCOUNT_TAB,
  ],
};
