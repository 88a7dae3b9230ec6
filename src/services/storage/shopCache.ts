import { getShopSearchText } from '../../../domain/searchText';
import type { ShopCard } from '../../../domain/shops';
import type { ShopSort } from '../../../domain/shopSearch';
import {
  applyDeviceFilters,
  compareByDistance,
  type NearbyShop,
  type SearchCriteria,
} from '../search/searchCriteria';
import { getAccountKey, type StorageService } from './storageService';

const FORMAT_VERSION = 1;
/** A card is at most about 2 KB, and Android cannot read a stored value above 2 MB. */
const MAX_SHOP_COUNT = 200;

export type ShopListSort = 'nearest' | ShopSort;

export interface ShopSnapshot {
  shops: ShopCard[];
  fetchedAt: string;
}

/** Holds the start of the last list for each ShopListSort. */
interface ShopCache {
  readSnapshot(sort: ShopListSort): Promise<ShopSnapshot | null>;
  /** Resolves to what was stored. */
  writeSnapshot(sort: ShopListSort, snapshot: ShopSnapshot): Promise<ShopSnapshot>;
}

export function createShopCache(storage: StorageService, userId: string): ShopCache {
  const getKey = (sort: ShopListSort): string => getAccountKey(userId, `shops/${sort}`);
  return {
    readSnapshot: (sort) => storage.readValue(getKey(sort), FORMAT_VERSION),
    async writeSnapshot(sort, { shops, fetchedAt }) {
      const snapshot = { shops: shops.slice(0, MAX_SHOP_COUNT), fetchedAt };
      await storage.writeValue(getKey(sort), FORMAT_VERSION, snapshot);
      return snapshot;
    },
  };
}

/** Applies `criteria` to cached shops, including the filters that the server normally applies. */
export function filterCachedShops(
  shops: ShopCard[],
  sort: ShopListSort,
  criteria: SearchCriteria,
  now: Date,
): NearbyShop[] {
  const { category, q } = criteria;
  const matches = applyDeviceFilters(shops, criteria, now).filter(
    (shop) =>
      (!category || shop.categories.includes(category)) &&
      (!q || getShopSearchText(shop).includes(q)),
  );
  return sort === 'nearest' ? matches.sort(compareByDistance) : matches;
}
