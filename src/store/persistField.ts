import type { StoreApi } from 'zustand/vanilla';
import type { StorageService } from '../services/storage/storageService';
import type { Unsubscribe } from '../utils/emitter';

interface StorageTarget {
  storage: StorageService;
  key: string;
  formatVersion: number;
}

/**
 * Restores `field` and sets `isRestored`, then writes each change of `field` until unsubscribed.
 * It is for preferences, so a storage failure is logged and the app goes on with what it has.
 */
export function persistField<State extends { isRestored: boolean }>(
  store: StoreApi<State>,
  field: keyof State,
  { storage, key, formatVersion }: StorageTarget,
): Unsubscribe {
  void storage
    .readValue(key, formatVersion)
    .catch(console.warn)
    .then((value) =>
      store.setState((state) => ({ ...state, [field]: value ?? state[field], isRestored: true })),
    );

  return store.subscribe((state, previous) => {
    if (previous.isRestored && state[field] !== previous[field]) {
      storage.writeValue(key, formatVersion, state[field]).catch(console.warn);
    }
  });
}
