import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { Role } from '../../domain/users';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { ROLE_TABS, type TabDefinition } from './roleTabs';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabScreen<Name extends keyof TabRoutes>(tab: TabDefinition<Name>): ReactElement {
  return <Tab.Screen key={tab.name} name={tab.name} getComponent={tab.getComponent} />;
}

export function TabNavigator({ role }: { role: Role }): ReactElement {
  const { shopId } = useCurrentUser();
  const tabs = ROLE_TABS[role];
  return (
    <Tab.Navigator
      initialRouteName={role === 'shop' && shopId === null ? 'ShopSetup' : undefined}
      screenOptions={{ headerShown: false }}
      tabBar={(barProps) => <TabBar tabs={tabs} {...barProps} />}
    >
      {tabs.map(renderTabScreen)}
    </Tab.Navigator>
  );
}
