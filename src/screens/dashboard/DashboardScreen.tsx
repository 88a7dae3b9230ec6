import type { ReactElement } from 'react';
import type { Dashboard } from '../../../domain/dashboard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LatestReviews } from '../../components/dashboard/LatestReviews';
import { StageBars } from '../../components/dashboard/StageBars';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { VerificationBanner } from '../../components/myShop/VerificationBanner';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PartyRow } from '../../components/PartyRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { getDeliveryStats, getRatingStat } from '../../components/shop/shopStats';
import { StatRow } from '../../components/StatRow';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResource } from '../../hooks/useResource';
import type { TabScreenProps } from '../../navigation/routes';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const { api } = useServices();
  const hasShop = useCurrentUser().shopId !== null;
  const resource = useResource(['myShop', 'dashboard'], api.shops.getDashboard, {
    enabled: hasShop,
  });
  const openShopSetup = (): void => navigation.navigate('ShopSetup');

  function renderDashboard(dashboard: Dashboard): ReactElement {
    const shopId = dashboard.id;
    return (
      <ScreenBody loadState={resource}>
        <Card onPress={() => navigation.navigate('ShopProfile', { shopId })}>
          <PartyRow
            name={dashboard.name}
            detail="View your profile"
            photoUrl={dashboard.photoUrl}
            shopId={shopId}
            wrapDetail
            right={<Icon name="chevron-forward" size={18} tone="outline" />}
          />
        </Card>
        <VerificationBanner shop={dashboard} />
        {dashboard.rejectReason !== null && (
          <Button label="Edit and resubmit" onPress={openShopSetup} />
        )}
        <StatRow stats={[getRatingStat(dashboard), ...getDeliveryStats(dashboard)]} />
        <StageBars
          ordersByStage={dashboard.ordersByStage}
          onSelect={(filter) => navigation.navigate('OrderInbox', { filter })}
        />
        <LatestReviews
          dashboard={dashboard}
          onShowAll={() => navigation.navigate('ShopProfile', { shopId, section: 'reviews' })}
        />
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <TabHeader title="Dashboard" right={<NotificationBell />} />
      <OfflineBanner />
      {hasShop ? (
        <ResourceView resource={resource}>{renderDashboard}</ResourceView>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="storefront-outline"
            title="Your shop isn’t set up yet"
            hint="Add your profile so that customers nearby can find you."
            action={{ label: 'Set up your shop', onPress: openShopSetup }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
