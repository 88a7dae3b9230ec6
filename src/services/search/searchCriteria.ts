import { getDistanceKm, type Position } from '../../../domain/geo';
import { getOpenState } from '../../../domain/hours';
import { isTakingOrders, type Category, type ShopCard } from '../../../domain/shops';
import type { ShopSearchQuery } from '../../../domain/shopSearch';

/** Plain data, so that it can be part of a query key. */
export interface SearchCriteria {
  origin: Position;
  radiusKm: number;
  category?: Category | null;
  q?: string;
  verifiedOnly?: boolean;
  openNow?: boolean;
  takingOrders?: boolean;
}

export interface NearbyShop extends ShopCard {
  distanceKm: number;
}

export function getServerFilters(
  criteria: SearchCriteria,
): Pick<ShopSearchQuery, 'category' | 'q' | 'verified'> {
  return {
    category: criteria.category ?? undefined,
    q: criteria.q,
    verified: criteria.verifiedOnly,
  };
}

/** Adds each shop's distance, then applies the radius, Open now and Taking orders. */
export function applyDeviceFilters(
  shops: ShopCard[],
  criteria: SearchCriteria,
  now: Date,
): NearbyShop[] {
  return shops
    .map((shop) => ({ ...shop, distanceKm: getDistanceKm(criteria.origin, shop) }))
    .filter(
      (shop) =>
        shop.distanceKm <= criteria.radiusKm &&
        (!criteria.openNow || getOpenState(shop, now).isOpen) &&
        (!criteria.takingOrders || isTakingOrders(shop, now)),
    );
}

export function compareByDistance(first: NearbyShop, second: NearbyShop): number {
  return first.distanceKm - second.distanceKm || (first.id < second.id ? -1 : 1);
}
