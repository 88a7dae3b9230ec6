import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { searchMapShops, searchNearest, type MapShops } from '../../services/search/nearestSearch';
import { searchTopRated, searchTrending } from '../../services/search/rankedSearch';
import type { NearbyShop, SearchCriteria } from '../../services/search/searchCriteria';
import type { SearchCursor, SearchPage } from '../../services/search/searchPage';
import type { ShopFilters } from '../../store/filterStore';
import type { LoadState } from '../useLoadState';
import { usePagedList, type PagedItems } from '../usePagedList';
import { useResource } from '../useResource';
import { useCachedShops } from './useCachedShops';

interface Timestamped {
  /** When the shown shops came from the server. Undefined while there is nothing to show. */
  fetchedAt: string | undefined;
}

interface ShopList extends PagedItems<NearbyShop>, Timestamped {
  /** The last page, if a device filter paused the search there. */
  pausedPage: SearchPage | undefined;
  resumeSearch: () => void;
}

function addTimestamp<Result>(result: Result): Result & { fetchedAt: string } {
  return { ...result, fetchedAt: new Date().toISOString() };
}

export function useShopList(criteria: SearchCriteria, sort: ShopFilters['sort']): ShopList {
  const { api } = useServices();
  const searchShops = sort === 'nearest' ? searchNearest : searchTopRated;
  const { firstPage, lastPage, ...list } = usePagedList(
    ['shops', sort, criteria],
    async (cursor?: SearchCursor) =>
      addTimestamp(await searchShops(api.search, criteria, { cursor })),
  );
  const { shops, fetchedAt } = useCachedShops(
    sort,
    criteria,
    firstPage && { shops: list.items, fetchedAt: firstPage.fetchedAt },
  );
  const pausedPage = lastPage?.isPaused ? lastPage : undefined;
  return {
    ...list,
    items: shops,
    fetchedAt,
    pausedPage,
    resumeSearch: list.loadMore,
    loadMore() {
      if (!pausedPage || list.hasLoadMoreFailed) list.loadMore();
    },
  };
}

export function useTrendingShops({
  origin,
  radiusKm,
  category,
}: SearchCriteria): LoadState & { shops: NearbyShop[] } {
  const { api } = useServices();
  const criteria = useMemo(() => ({ origin, radiusKm, category }), [origin, radiusKm, category]);
  const { data, ...loadState } = useResource(['shops', 'trending', criteria], async () =>
    addTimestamp({ shops: await searchTrending(api.search, criteria) }),
  );
  return { ...loadState, shops: useCachedShops('trending', criteria, data).shops };
}

export function useMapShops(
  criteria: SearchCriteria,
): LoadState & MapShops & Timestamped & { isCached: boolean } {
  const { api } = useServices();
  const { data, ...loadState } = useResource(['shops', 'map', criteria], async () =>
    addTimestamp(await searchMapShops(api.search, criteria)),
  );
  return {
    ...loadState,
    ...useCachedShops('nearest', criteria, data),
    hasMore: data?.hasMore ?? false,
    isCached: !data,
  };
}
