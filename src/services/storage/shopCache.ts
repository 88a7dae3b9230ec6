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

export type ShopOrder = 'nearest' | ShopSort;

export interface ShopSnapshot {
  shops: ShopCard[];
  fetchedAt: string;
}

/** Holds the start of the last list in each order. */
interface ShopCache {
  readSnapshot(order: ShopOrder): Promise<ShopSnapshot | null>;
  /** Resolves to what was stored. */
  writeSnapshot(order: ShopOrder, snapshot: ShopSnapshot): Promise<ShopSnapshot>;
}

export function createShopCache(storage: StorageService, userId: string): ShopCache {
  const getKey = (order: ShopOrder): string => getAccountKey(userId, `shops/${order}`);
  return {
    readSnapshot: (order) => storage.readValue(getKey(order), FORMAT_VERSION),
    async writeSnapshot(order, { shops, fetchedAt }) {
      const snapshot = { shops: shops.slice(0, MAX_SHOP_COUNT), fetchedAt };
      await storage.writeValue(getKey(order), FORMAT_VERSION, snapshot);
      return snapshot;
    },
  };
}

/** Applies `criteria` to cached shops, including the filters that the server normally applies. */
export function filterCachedShops(
  shops: ShopCard[],
  order: ShopOrder,
  criteria: SearchCriteria,
  now: Date,
): NearbyShop[] {
  const { category, q } = criteria;
  const matches = applyDeviceFilters(shops, criteria, now).filter(
    (shop) =>
      (!category || shop.categories.includes(category)) &&
      (!q || getShopSearchText(shop).includes(q)),
  );
  return order === 'nearest' ? matches.sort(compareByDistance) : matches;
}
