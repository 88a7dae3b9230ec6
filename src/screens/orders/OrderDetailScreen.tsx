import type { ReactElement } from 'react';
import type { Order } from '../../../domain/orders';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OrderActionBar } from '../../components/orders/OrderActionBar';
import { OrderTerms } from '../../components/orders/OrderTerms';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { RequestCard } from '../../components/orders/RequestCard';
import { SnapshotCard } from '../../components/orders/SnapshotCard';
import { StatusCard } from '../../components/orders/StatusCard';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { useMarkOrderNotificationsRead } from '../../hooks/notifications/useMarkOrderNotificationsRead';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderButtons } from '../../hooks/orders/useOrderButtons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { LoadState } from '../../hooks/useLoadState';
import type { StackScreenProps } from '../../navigation/routes';

function OrderView({ order, loadState }: { order: Order; loadState: LoadState }): ReactElement {
  const party = useCurrentUser().id === order.customerId ? 'customer' : 'shop';
  const { mainButton, otherButtons, destructiveButton, prompt } = useOrderButtons(order, party);
  // A customer comes for the progress, and a tailor for the garment and its measurements.
  return (
    <>
      <ScreenBody loadState={loadState}>
        {order.isCustomerDeleted && <Banner message="This customer has deleted their account." />}
        <StatusCard order={order} party={party} buttons={otherButtons} />
        <OrderTerms order={order} party={party} />
        {party === 'customer' && <OrderTimeline order={order} />}
        <RequestCard order={order} party={party} />
        <SnapshotCard order={order} party={party} />
        {party === 'shop' && <OrderTimeline order={order} />}
        {destructiveButton && <Button variant="dangerSecondary" {...destructiveButton} />}
      </ScreenBody>
      <OrderActionBar order={order} party={party} mainButton={mainButton} />
      {prompt}
    </>
  );
}

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const resource = useOrder(orderId);
  useMarkOrderNotificationsRead(orderId);
  return (
    <Screen>
      <DetailHeader title={resource.data ? `Order #${resource.data.number}` : 'Order'} />
      <OfflineBanner detail="Changes need a connection." />
      <ResourceView resource={resource}>
        {(order) => <OrderView order={order} loadState={resource} />}
      </ResourceView>
    </Screen>
  );
}
