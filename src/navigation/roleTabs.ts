import type { ComponentType } from 'react';
import type { Role } from '../../domain/users';
import { AccountScreen } from '../screens/account/AccountScreen';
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
    component: ComponentType<TabScreenProps<Name>>;
    badge?: 'orders' | 'chats';
  };
}[Names];

const ACCOUNT_TAB: TabDefinition = {
  name: 'Account',
  label: 'Account',
  icon: 'person',
  component: AccountScreen,
};

export const ROLE_TABS: Record<Role, TabDefinition[]> = {
  customer: [ACCOUNT_TAB],
  shop: [ACCOUNT_TAB],
  verifier: [ACCOUNT_TAB],
};
