import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  applyDeviceFilters,
  type NearbyShop,
  type SearchCriteria,
} from '../../services/search/searchCriteria';
import {
  createShopCache,
  filterCachedShops,
  type ShopListSort,
  type ShopSnapshot,
} from '../../services/storage/shopCache';
import { useCurrentMinute } from '../useCurrentMinute';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

/**
 * Returns the loaded shops and caches them on the device. While there are none, it returns the
 * cached shops that match `criteria`. Either way, Open now follows the clock.
 */
export function useCachedShops(
  sort: ShopListSort,
  criteria: SearchCriteria,
  { shops: loadedShops, fetchedAt }: Partial<ShopSnapshot> = {},
): { shops: NearbyShop[]; fetchedAt: string | undefined } {
  const { storage } = useServices();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const now = useCurrentMinute();
  const cache = useMemo(() => createShopCache(storage, userId), [storage, userId]);
  const cached = useResource(['shopCache', sort], () => cache.readSnapshot(sort)).data;

  useEffect(() => {
    // The search text is not restored at the next launch, so its results would not fit.
    if (!loadedShops || !fetchedAt || criteria.q) return;
    cache
      .writeSnapshot(sort, { shops: loadedShops, fetchedAt })
      .then((snapshot) => queryClient.setQueryData(['shopCache', sort], snapshot))
      .catch(console.warn);
  }, [cache, queryClient, sort, loadedShops, fetchedAt, criteria.q]);

  const shops = useMemo(
    () =>
      loadedShops
        ? applyDeviceFilters(loadedShops, criteria, now)
        : filterCachedShops(cached?.shops ?? [], sort, criteria, now),
    [loadedShops, cached, sort, criteria, now],
  );
  return { shops, fetchedAt: fetchedAt ?? (shops.length > 0 ? cached?.fetchedAt : undefined) };
}
