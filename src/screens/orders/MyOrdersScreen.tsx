import { useState, type ReactElement } from 'react';
import type { OrderGroup } from '../../../domain/orders';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OrderRow } from '../../components/orders/OrderRow';
import { OrdersHeader } from '../../components/orders/OrdersHeader';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOrderList } from '../../hooks/orders/useOrderList';
import type { TabScreenProps } from '../../navigation/routes';

const EMPTY_HINTS: Record<OrderGroup, string> = {
  active: 'Book a tailor near you, then follow your order here from fabric to delivery.',
  past: 'Finished orders are kept here, ready to review or order again.',
};

export function MyOrdersScreen({ navigation }: TabScreenProps<'MyOrders'>): ReactElement {
  const [group, setGroup] = useState<OrderGroup>('active');
  const list = useOrderList({ group });
  return (
    <Screen>
      <OrdersHeader group={group} activeCount={list.counts?.active} onSelectGroup={setGroup} />
      <OfflineBanner />
      <PagedList
        key={group}
        list={list}
        renderItem={(order) => <OrderRow order={order} party="customer" />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={`No ${group} orders`}
            hint={EMPTY_HINTS[group]}
            action={{ label: 'Discover tailors', onPress: () => navigation.navigate('Discover') }}
          />
        }
      />
    </Screen>
  );
}
