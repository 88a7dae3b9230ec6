import { useEffect } from 'react';
import type { Order } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import { getAccountKey } from '../../services/storage/storageService';
import { useOrder } from '../orders/useOrder';
import { useCurrentUser } from '../useCurrentUser';
import { useResource, type Resource } from '../useResource';

const FORMAT_VERSION = 1;

export type OrderCardDetails = Pick<Order, 'number' | 'status' | 'dueDate' | 'category'>;

/** Falls back to the details last stored on this device, because chats open offline. */
export function useOrderCardDetails(orderId: string): Resource<OrderCardDetails> {
  const { storage } = useServices();
  const key = getAccountKey(useCurrentUser().id, `chat/orderCard/${orderId}`);
  const resource = useOrder(orderId);
  const order = resource.data;
  const stored = useResource(['storage', key], () =>
    storage.readValue<OrderCardDetails>(key, FORMAT_VERSION),
  );

  useEffect(() => {
    if (!order) return;
    const { number, status, dueDate, category } = order;
    storage
      .writeValue(key, FORMAT_VERSION, { number, status, dueDate, category })
      .catch(() => undefined);
  }, [storage, key, order]);

  return { ...resource, data: order ?? stored.data ?? undefined };
}
