import { createSearchArea, getRankedCover, tightenCover } from '../../../domain/cellCover';
import { TRENDING_SHOP_COUNT } from '../../../domain/ranking';
import type { ShopSort } from '../../../domain/shopSearch';
import type { SearchApi } from '../api/searchApi';
import {
  applyDeviceFilters,
  getServerFilters,
  type NearbyShop,
  type SearchCriteria,
} from './searchCriteria';
import {
  createFirstCursor,
  fillPage,
  type PageSizes,
  type SearchCursor,
  type SearchOptions,
  type SearchPage,
  type SearchStep,
} from './searchPage';

const TOP_RATED_PAGE_SIZES: PageSizes = {
  minItemCount: 20,
  firstRequestLimit: 60,
};
const TRENDING_PAGE_SIZES: PageSizes = {
  minItemCount: TRENDING_SHOP_COUNT,
  firstRequestLimit: 20,
};

function searchRanked(
  api: SearchApi,
  sort: ShopSort,
  criteria: SearchCriteria,
  { cursor: startCursor, now = new Date(), pageSizes = TOP_RATED_PAGE_SIZES }: SearchOptions,
): Promise<SearchPage> {
  const area = createSearchArea(criteria.origin, criteria.radiusKm);

  async function loadStep(cursor: SearchCursor, limit: number): Promise<SearchStep> {
    const { items, nextCursor: serverCursor } = await api.listShops({
      ...getServerFilters(criteria),
      sort,
      cells: cursor.cells,
      cursor: cursor.serverCursor,
      limit,
    });
    const checkedShopCount = cursor.checkedShopCount + items.length;
    const step = {
      items: applyDeviceFilters(items, criteria, now),
      searchedKm: null,
      checkedShopCount,
    };
    if (serverCursor === null) return { ...step, nextCursor: null };
    const cells = tightenCover(area, cursor.cells, items);
    return { ...step, nextCursor: { ...cursor, cells, serverCursor, checkedShopCount } };
  }

  const cursor = startCursor ?? createFirstCursor(getRankedCover(area));
  return fillPage(criteria, pageSizes, cursor, loadStep);
}

/** One page of the matching shops, best rated first. */
export function searchTopRated(
  api: SearchApi,
  criteria: SearchCriteria,
  options: SearchOptions = {},
): Promise<SearchPage> {
  return searchRanked(api, 'rating', criteria, options);
}

/** The top 10 within the radius and category. No other filter applies to Trending. */
export async function searchTrending(
  api: SearchApi,
  { origin, radiusKm, category }: Pick<SearchCriteria, 'origin' | 'radiusKm' | 'category'>,
): Promise<NearbyShop[]> {
  const criteria = { origin, radiusKm, category };
  const page = await searchRanked(api, 'trending', criteria, { pageSizes: TRENDING_PAGE_SIZES });
  return page.items.slice(0, TRENDING_SHOP_COUNT);
}
