import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { getAccountKey } from '../services/storage/storageService';
import { createFilterStore, type FilterState } from '../store/filterStore';
import {
  createOriginStore,
  selectOrigin,
  type Origin,
  type OriginState,
} from '../store/originStore';
import { persistField } from '../store/persistField';
import { useServices } from './ServicesContext';

interface DiscoverStores {
  origin: StoreApi<OriginState>;
  filters: StoreApi<FilterState>;
}

const DiscoverContext = createContext<DiscoverStores | null>(null);

/** Holds one account's origin and filters, and remembers them on the device. */
export function DiscoverProvider({ children }: PropsWithChildren): ReactElement {
  const { location, storage } = useServices();
  const userId = useCurrentUser().id;
  const [stores] = useState(() => ({
    origin: createOriginStore(location),
    filters: createFilterStore(),
  }));

  useEffect(() => {
    const key = getAccountKey(userId, 'origin');
    return persistField(stores.origin, 'savedOrigin', { storage, key, formatVersion: 1 });
  }, [stores, storage, userId]);

  useEffect(() => {
    const key = getAccountKey(userId, 'shopFilters');
    return persistField(stores.filters, 'filters', { storage, key, formatVersion: 1 });
  }, [stores, storage, userId]);

  return <DiscoverContext value={stores}>{children}</DiscoverContext>;
}

function useDiscoverStores(): DiscoverStores {
  const stores = use(DiscoverContext);
  if (!stores) throw new Error('useDiscoverStores was called outside DiscoverProvider.');
  return stores;
}

export function useOriginStore<Value>(selector: (state: OriginState) => Value): Value {
  return useStore(useDiscoverStores().origin, selector);
}

export function useFilterStore<Value>(selector: (state: FilterState) => Value): Value {
  return useStore(useDiscoverStores().filters, selector);
}

/** Null until Discover has a position or a city. It never asks for the location permission. */
export function useOrigin(): Origin | null {
  return useOriginStore(selectOrigin);
}
