import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_RADIUS_KM, type SearchRadiusKm } from '../../domain/geo';
import type { Category } from '../../domain/shops';

export interface ShopFilters {
  radiusKm: SearchRadiusKm;
  category: Category | null;
  isOpenNow: boolean;
  isTakingOrders: boolean;
  /** Changes no result, because only verified shops are ever listed. */
  isVerifiedOnly: boolean;
  sort: 'nearest' | 'rating';
  view: 'list' | 'map';
}

export interface FilterState {
  isRestored: boolean;
  filters: ShopFilters;
  updateFilters: (changes: Partial<ShopFilters>) => void;
  /** Keeps the radius, the sort order and the view. */
  clearFilters: () => void;
}

const CLEARED_FILTERS = {
  category: null,
  isOpenNow: false,
  isTakingOrders: false,
  isVerifiedOnly: true,
};

export function countActiveFilters({ category, isOpenNow, isTakingOrders }: ShopFilters): number {
  return [category, isOpenNow, isTakingOrders].filter(Boolean).length;
}

export function createFilterStore(): StoreApi<FilterState> {
  return createStore<FilterState>((set, get) => ({
    isRestored: false,
    filters: { ...CLEARED_FILTERS, radiusKm: DEFAULT_RADIUS_KM, sort: 'nearest', view: 'list' },
    updateFilters: (changes) => set({ filters: { ...get().filters, ...changes } }),
    clearFilters: () => get().updateFilters(CLEARED_FILTERS),
  }));
}
