import type { QueryKey } from '@tanstack/react-query';
import type { Order } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import type { LoadOptions } from '../useLoadState';
import { useResource, type Resource } from '../useResource';

export function getOrderKey(orderId: string): QueryKey {
  return ['orders', 'detail', orderId];
}

export function useOrder(orderId: string, options?: LoadOptions): Resource<Order> {
  const { api } = useServices();
  return useResource(getOrderKey(orderId), () => api.orders.getOrder(orderId), options);
}
