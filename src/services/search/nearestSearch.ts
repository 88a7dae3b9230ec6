import {
  createSearchArea,
  getNearestFirstCover,
  getUnfinishedCells,
} from '../../../domain/cellCover';
import { getCellDistanceKm } from '../../../domain/cells';
import type { Position } from '../../../domain/geo';
import { LIMITS } from '../../../domain/limits';
import type { SearchApi } from '../api/searchApi';
import {
  applyDeviceFilters,
  compareByDistance,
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

const MAP_SHOP_COUNT = 500;

const LIST_PAGE_SIZES: PageSizes = {
  minItemCount: 20,
  firstRequestLimit: 60,
};
const MAP_PAGE_SIZES: PageSizes = {
  // One more than the map shows, which tells whether more are in range.
  minItemCount: MAP_SHOP_COUNT + 1,
  firstRequestLimit: LIMITS.pageSize,
};

// For a shop exactly on a cell's edge, the two distances can differ by a rounding error.
const ROUNDING_MARGIN_KM = 1e-9;

/** No shop in `unfinishedCells` is nearer to `origin` than the result. Infinity with no cells. */
function getSettledDistanceKm(origin: Position, unfinishedCells: string[]): number {
  const distancesKm = unfinishedCells.map((cell) => getCellDistanceKm(origin, cell));
  return Math.max(0, Math.min(...distancesKm) - ROUNDING_MARGIN_KM);
}

/** One page of the matching shops, nearest first. */
export function searchNearest(
  api: SearchApi,
  criteria: SearchCriteria,
  { cursor: startCursor, now = new Date(), pageSizes = LIST_PAGE_SIZES }: SearchOptions = {},
): Promise<SearchPage> {
  const area = createSearchArea(criteria.origin, criteria.radiusKm);

  async function loadStep(cursor: SearchCursor, limit: number): Promise<SearchStep> {
    const { items, nextCursor: serverCursor } = await api.listShops({
      ...getServerFilters(criteria),
      cells: cursor.cells,
      cursor: cursor.serverCursor,
      limit,
    });
    const lastShop = items.at(-1);
    const cells = serverCursor && lastShop ? getUnfinishedCells(area, cursor.cells, lastShop) : [];
    const settledKm = getSettledDistanceKm(criteria.origin, cells);
    const matches = [...cursor.pendingShops, ...applyDeviceFilters(items, criteria, now)];
    const pendingShops = matches.filter((shop) => shop.distanceKm >= settledKm);
    const checkedShopCount = cursor.checkedShopCount + items.length;
    const hasMore = serverCursor !== null && settledKm <= criteria.radiusKm;
    return {
      items: matches.filter((shop) => shop.distanceKm < settledKm).sort(compareByDistance),
      nextCursor: hasMore ? { cells, serverCursor, pendingShops, checkedShopCount } : null,
      searchedKm: Math.min(settledKm, criteria.radiusKm),
      checkedShopCount,
    };
  }

  const cursor = startCursor ?? createFirstCursor(getNearestFirstCover(area));
  return fillPage(criteria, pageSizes, cursor, loadStep);
}

export interface MapShops {
  /** The nearest 500, or fewer if Open now or Taking orders paused the search. */
  shops: NearbyShop[];
  hasMore: boolean;
}

export async function searchMapShops(api: SearchApi, criteria: SearchCriteria): Promise<MapShops> {
  const { items, isPaused } = await searchNearest(api, criteria, { pageSizes: MAP_PAGE_SIZES });
  return {
    shops: items.slice(0, MAP_SHOP_COUNT),
    hasMore: isPaused || items.length > MAP_SHOP_COUNT,
  };
}
