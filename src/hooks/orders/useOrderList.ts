import type { OrderCounts, OrdersQuery, OrderSummary } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import { usePagedList, type PagedItems } from '../usePagedList';
import { useResource } from '../useResource';

interface OrderList extends PagedItems<OrderSummary> {
  /** Over all active orders, whatever the query. */
  counts: OrderCounts | undefined;
}

export function useOrderList(query: Pick<OrdersQuery, 'group' | 'filter' | 'q'>): OrderList {
  const { api } = useServices();
  const list = usePagedList(
    ['orders', 'list', query],
    (cursor) => api.orders.listOrders({ ...query, cursor }),
    { keepPrevious: Boolean(query.q) },
  );
  const counts = useResource(['orders', 'counts'], api.orders.getCounts);

  async function refresh(): Promise<void> {
    await Promise.all([list.refresh(), counts.refresh()]);
  }

  return { ...list, counts: counts.data, refresh };
}
