import type { Shop } from '../../../domain/shops';
import { useServices } from '../../context/ServicesContext';
import { useResource, type Resource } from '../useResource';

export function useShop(shopId: string): Resource<Shop> {
  const { api } = useServices();
  return useResource(['shops', 'detail', shopId], () => api.shops.getShop(shopId));
}
